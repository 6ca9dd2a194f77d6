import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { ICON_SIZE, pathOf, VIEW_BOX, type IconProps } from './iconShapes';

export type { GlyphName, IconProps } from './iconShapes';

// For Android. There expo-symbols draws a letter of a 1 MB font, which outgrows its box at large text sizes.
export function Icon({ name, tone, size = ICON_SIZE }: IconProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Path {...pathOf(name, tone)} />
      </Svg>
    </View>
  );
}
