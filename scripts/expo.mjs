// The Expo command line, with telemetry and its calls to Expo's servers turned off.
process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';

await import('expo/bin/cli');
