import 'react-native-get-random-values';
import '@/features/alerts/defineBackgroundCheck';
import '@/features/shell/warmUp';
import 'expo-router/entry';
