const path = require('node:path');

const ROUTER = 'expo-router/build/';
const NAVIGATION = `${ROUTER}react-navigation/`;
const REANIMATED = 'react-native-reanimated/src/';
const WEB = 'react-native-web/dist/';

const under = (folder, names) => names.split(/\s+/).map((name) => folder + name);

/**
 * Parts that a library imports, but that this app never calls. Each is left out of the web export, where the browser
 * tests would meet its absence, and only where `by` imports it. To start using one, take it off this list.
 */
const UNUSED = [
  { by: 'expo-sqlite/', parts: ['expo/devtools', 'expo-sqlite/build/hooks'] },
  {
    by: 'react-native-reanimated/',
    parts: ['react-native-reanimated/scripts/validate-worklets-version'],
  },
  {
    // Dragging and swiping need only springs: no ready-made animations, transitions, colours or sensors.
    by: REANIMATED,
    parts: under(
      REANIMATED,
      `layoutReanimation/defaultAnimations layoutReanimation/defaultTransitions screenTransition animation/clamp
       animation/decay animation/repeat component/PerformanceMonitor hook/useAnimatedSensor hook/useFrameCallback
       hook/useTimestamp interpolateColor`,
    ),
  },
  {
    by: 'react-native-gesture-handler/src/index.ts',
    parts: under(
      'react-native-gesture-handler/src/components/',
      'DrawerLayout Pressable Swipeable touchables',
    ),
  },
  {
    by: 'react-native-draggable-flatlist/src/index.tsx',
    parts: under(
      'react-native-draggable-flatlist/src/components/',
      'NestableDraggableFlatList NestableScrollContainer',
    ),
  },
  { by: 'react-native-svg/src/', parts: under('react-native-svg/src/', 'elements/filters xml') },
  {
    // The kit's one entry brings every kind of chart.
    by: 'react-native-chart-kit/',
    parts: under('react-native-chart-kit/dist/v2/react-native/charts/', 'bar contribution pie progress'),
  },
  {
    // The app has its own error and not-found screens, no site map, and only the usual stack and tabs.
    by: `${ROUTER}exports.js`,
    parts: under(ROUTER, 'layouts/experimental-stack standard-navigation views/ErrorBoundary'),
  },
  {
    // The router has its own container and link parser. The app draws its own headers and tab bar.
    by: ROUTER,
    parts: [
      ...under(ROUTER, 'views/Sitemap views/EmptyRoute'),
      ...under(`${NAVIGATION}core/`, 'StaticNavigation getPathFromState getStateFromPath'),
      ...under(`${NAVIGATION}native/`, 'NavigationContainer createStaticNavigation'),
      ...under(`${NAVIGATION}elements/`, 'Badge Button Header/Header Header/HeaderBackButton'),
      `${NAVIGATION}bottom-tabs/views/BottomTabItem`,
    ],
  },
  {
    // Only the router goes through this index. Other code imports each component from its own file.
    by: `${WEB}index.js`,
    parts: under(
      `${WEB}exports/`,
      `Button CheckBox Clipboard ImageBackground LayoutAnimation Modal Picker ProgressBar SectionList Share Switch
       Touchable TouchableHighlight TouchableNativeFeedback TouchableWithoutFeedback Vibration YellowBox`,
    ),
  },
  {
    by: WEB,
    parts: under(
      WEB,
      'exports/StyleSheet/validate vendor/react-native/Animated/components/AnimatedSectionList',
    ),
  },
];

const inPackages = (file) => file.split(path.sep).join('/').split('/node_modules/').at(-1);

/** Whether `importer` can do without `file`, which is a listed part or lies inside one. */
function isUnused(importer, file, platform) {
  const [from, target] = [inPackages(importer), inPackages(file)];
  return (
    platform === 'web' &&
    UNUSED.some(
      (rule) =>
        from.startsWith(rule.by) &&
        rule.parts.some((part) => target.startsWith(`${part}.`) || target.startsWith(`${part}/`)),
    )
  );
}

module.exports = { isUnused, UNUSED };
