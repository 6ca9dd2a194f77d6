import { SymbolView, type SFSymbol } from 'expo-symbols';
import { View } from 'react-native';

import { ICON_SIZE, inkOf, type GlyphName, type IconProps } from './iconShapes';

const SYMBOLS: Record<GlyphName, SFSymbol> = {
  add: 'plus',
  alert: 'bell',
  back: 'chevron.left',
  check: 'checkmark',
  close: 'xmark',
  delete: 'trash',
  down: 'chevron.down',
  drag: 'line.3.horizontal',
  edit: 'pencil',
  filter: 'line.3.horizontal.decrease',
  history: 'clock.arrow.circlepath',
  info: 'info.circle',
  lock: 'lock',
  more: 'ellipsis',
  next: 'chevron.right',
  portfolio: 'briefcase',
  refresh: 'arrow.clockwise',
  search: 'magnifyingglass',
  settings: 'gearshape',
  sort: 'arrow.up.arrow.down',
  star: 'star',
  up: 'chevron.up',
  warning: 'exclamationmark.triangle',
};

export function Icon({ name, tone, size = ICON_SIZE }: IconProps) {
  return (
    <View aria-hidden>
      <SymbolView name={SYMBOLS[name]} size={size} tintColor={inkOf(tone)} />
    </View>
  );
}
