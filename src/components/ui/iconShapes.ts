import { palette, tones, type Tone } from '@/constants/theme';

const RING = 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18z';

const STROKES = {
  add: 'M12 5v14M5 12h14',
  alert: 'M4.5 17.5h15L17.5 14v-4a5.5 5.5 0 0 0-11 0v4zM10.5 21h3',
  back: 'M19 12H5M11 6l-6 6 6 6',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  close: 'M6 6l12 12M18 6L6 18',
  delete: 'M4 7h16M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  down: 'M6 9.5l6 6 6-6',
  drag: 'M5 8h14M5 12h14M5 16h14',
  edit: 'M4 20l1-4.5L16 4.5 19.5 8l-11 11zM13.5 7l3.5 3.5',
  filter: 'M4 7h16M7 12h10M10 17h4',
  history: `${RING}M12 7.5V12l3 2.5`,
  info: `${RING}M12 11v5.5M12 7.5v.1`,
  lock: 'M5.5 11h13v9h-13zM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11',
  more: 'M5 11.5v1h1v-1zM11.5 11.5v1h1v-1zM18 11.5v1h1v-1z',
  next: 'M9.5 6l6 6-6 6',
  portfolio: 'M3.5 8h17v11.5h-17zM9 8V4.5h6V8M3.5 13h17',
  refresh: 'M19.5 13.5a7.7 7.7 0 1 1-1.9-6.8L20 9M20 4.5V9h-4.5',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13a6.5 6.5 0 0 0 0-13zM15.5 15.5L20 20',
  settings:
    'M12 9.5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5zM10.3 2.7h3.4l.5 2.7 2.4 1.4 2.6-.9 1.7 2.9-2 1.8v2.8l2 1.8-1.7 2.9-2.6-.9-2.4 1.4-.5 2.7h-3.4l-.5-2.7-2.4-1.4-2.6.9-1.7-2.9 2-1.8v-2.8l-2-1.8 1.7-2.9 2.6.9 2.4-1.4z',
  sort: 'M8 19V5M4.5 8.5L8 5l3.5 3.5M16 5v14M12.5 15.5L16 19l3.5-3.5',
  star: 'M12 3.5l2.6 5.6 6 .7-4.4 4.1 1.2 6-5.4-3-5.4 3 1.2-6-4.4-4.1 6-.7z',
  up: 'M6 14.5l6-6 6 6',
  warning: 'M12 4l9 16H3zM12 10v4.5M12 17.3v.1',
};

export type GlyphName = keyof typeof STROKES;
export type IconProps = { name: GlyphName; tone?: Tone; size?: number };

export const ICON_SIZE = 20;
export const VIEW_BOX = '0 0 24 24';

export const inkOf = (tone?: Tone) => (tone ? tones[tone].ink : palette.muted);

export function pathOf(name: GlyphName, tone?: Tone) {
  return {
    d: STROKES[name],
    fill: 'none',
    stroke: inkOf(tone),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeWidth: 1.9,
  } as const;
}
