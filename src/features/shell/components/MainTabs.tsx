import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon, type GlyphName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { BelowToasts } from '@/components/ui/Toasts';
import { usePageStyle } from '@/components/ui/usePageStyle';
import { radius, space, surface, tones } from '@/constants/theme';
import { useLateCode } from '@/services/queries/useLateCode';

const TABS: { name: string; label: string; icon: GlyphName }[] = [
  { name: 'index', label: 'Scan', icon: 'search' },
  { name: 'watchlist', label: 'Watchlist', icon: 'star' },
  { name: 'history', label: 'History', icon: 'history' },
  { name: 'portfolio', label: 'Portfolio', icon: 'portfolio' },
];

const loadLists = () => import('../listScreens');

export function MainTabs() {
  // Fetched behind the first screen that opens over the tabs, so that they then open at once, offline too.
  useLateCode('lists', loadLists, !useIsFocused());
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <BelowToasts>
          <BottomBar {...props} />
        </BelowToasts>
      )}
    />
  );
}

function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index]?.name;
  return (
    <View style={[usePageStyle(), styles.frame, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, label, icon }) => {
          const tone = name === current ? 'action' : undefined;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={name === current}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, tone && styles.selected]}
            >
              <Icon name={icon} tone={tone} size={22} />
              <Text variant="badge" muted tone={tone}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.sm, paddingTop: space.xs },
  bar: { ...surface, flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  tab: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexGrow: 1,
    gap: space.xxs,
    minWidth: '24%',
    padding: space.xs,
  },
  selected: { backgroundColor: tones.action.fill },
});
