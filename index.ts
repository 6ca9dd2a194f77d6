import 'react-native-get-random-values';
import '@/features/alerts/defineBackgroundCheck';
import 'expo-router/entry';
