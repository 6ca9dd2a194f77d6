import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 375;

/** False on the narrowest phones, where the verdict's rows need shorter labels to stay on one line. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= ROOMY_FROM;
}
