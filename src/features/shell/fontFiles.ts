import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

import { typeface } from '@/constants/theme';

export const FONT_FILES = {
  [typeface.regular]: Inter_400Regular,
  [typeface.medium]: Inter_600SemiBold,
  [typeface.heavy]: Inter_800ExtraBold,
};
