import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';

/** Centres a page's content and keeps its end clear of the home bar. */
export function usePageStyle() {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return {
    alignSelf: 'center',
    maxWidth: size.content,
    paddingBottom: space.lg + bottom,
    paddingHorizontal: width < size.wideFrom ? space.lg : space.xl,
    paddingTop: space.md,
    width: '100%',
  } as const;
}
