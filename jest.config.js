// Far from UTC, so that a UTC day cannot pass for a local one.
process.env.TZ = 'Pacific/Auckland';

const standIn = (name) => `<rootDir>/tests/support/standIns/${name}`;

const shared = {
  moduleNameMapper: {
    '^@/services/provider/profile/bundledProfile$|^\\.\\.?/(profile/)?bundledProfile$':
      standIn('bundledProfile'),
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@react-native-async-storage/async-storage$': standIn('asyncStorage'),
    '^@react-native-community/datetimepicker$': standIn('datePicker'),
    '^expo-(background-task|task-manager)$': standIn('backgroundTasks'),
    '^\\./ExpoFetchModule$': standIn('fetchModule'),
    '^expo-document-picker$': standIn('documentPicker'),
    '^expo-(file-system|sharing)$': standIn('files'),
    '^expo-notifications$': standIn('notifications'),
    '^expo-sqlite$': standIn('sqlite'),
    '^react-native-keychain$': standIn('keychain'),
    // Metro bundles this library's source. Its prebuilt copy holds worklets of an older Reanimated.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    '^react-native-worklets$': 'react-native-worklets/src/mock',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@exodus/bytes|standard-navigation|uuid))',
  ],

  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
};

const onPlatform = (platform) => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  displayName: platform,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/phoneSetup.ts'],
  testMatch: ['<rootDir>/tests/app/**/*.test.ts'],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    { ...shared, displayName: 'rules', testMatch: ['<rootDir>/tests/rules/**/*.test.ts'] },
    onPlatform('ios'),
    onPlatform('android'),
  ],
};
