import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import { View } from 'react-native';

import { palette, tones, type Tone } from '@/constants/theme';

const GLYPHS = {
  add: ['plus', 'add'],
  alert: ['bell', 'notifications'],
  back: ['chevron.left', 'arrow_back'],
  check: ['checkmark', 'check'],
  close: ['xmark', 'close'],
  delete: ['trash', 'delete'],
  down: ['chevron.down', 'expand_more'],
  drag: ['line.3.horizontal', 'drag_handle'],
  edit: ['pencil', 'edit'],
  filter: ['line.3.horizontal.decrease', 'filter_list'],
  history: ['clock.arrow.circlepath', 'history'],
  info: ['info.circle', 'info'],
  lock: ['lock', 'lock'],
  more: ['ellipsis', 'more_horiz'],
  next: ['chevron.right', 'chevron_right'],
  portfolio: ['briefcase', 'work'],
  refresh: ['arrow.clockwise', 'refresh'],
  search: ['magnifyingglass', 'search'],
  settings: ['gearshape', 'settings'],
  sort: ['arrow.up.arrow.down', 'swap_vert'],
  star: ['star', 'star'],
  up: ['chevron.up', 'expand_less'],
  warning: ['exclamationmark.triangle', 'warning'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type GlyphName = keyof typeof GLYPHS;
export type IconProps = { name: GlyphName; tone?: Tone; size?: number };

export function Icon({ name, tone, size = 20 }: IconProps) {
  const [ios, material] = GLYPHS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={size}
        tintColor={tone ? tones[tone].ink : palette.muted}
      />
    </View>
  );
}
