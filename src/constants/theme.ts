export const palette = {
  page: '#0F172A',
  card: '#111827',
  inset: '#172033',
  raised: '#1E293B',
  border: '#334155',
  fieldBorder: '#64748B',
  text: '#F8FAFC',
  muted: '#94A3B8',
  scrim: '#000000B3',
} as const;

/** `ink` reaches 4.5:1 on its own fill and on every surface; `line` is for borders and bars. */
export const tones = {
  neutral: { ink: '#CBD5E1', line: palette.fieldBorder, fill: palette.inset },
  action: { ink: '#38BDF8', line: '#38BDF8', fill: '#18354A' },
  positive: { ink: '#22C55E', line: '#22C55E', fill: '#123524' },
  caution: { ink: '#F59E0B', line: '#F59E0B', fill: '#3B2A10' },
  negative: { ink: '#F87171', line: '#EF4444', fill: '#3A1620' },
  premium: { ink: '#C084FC', line: '#A855F7', fill: '#2A1A45' },
} as const;

export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 8, card: 10, pill: 999 } as const;
export const size = { touch: 44, row: 64, stripe: 3, content: 800, wideFrom: 600 } as const;

export const typeface = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
};

export const typeScale = {
  title: { fontFamily: typeface.heavy, fontSize: 29, lineHeight: 35 },
  verdict: { fontFamily: typeface.heavy, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: typeface.medium, fontSize: 17, lineHeight: 22 },
  input: { fontFamily: typeface.regular, fontSize: 16 },
  lead: { fontFamily: typeface.medium, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: typeface.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: typeface.medium, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: typeface.medium,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;

/** The smallest size, for the second and third lines of a dense row. */
export const finePrint = { fontSize: 11, lineHeight: 14 } as const;

export const surface = {
  backgroundColor: palette.card,
  borderColor: palette.border,
  borderRadius: radius.card,
  borderWidth: 1,
} as const;

export function tintedSurface(tone: Tone) {
  return { ...surface, backgroundColor: tones[tone].fill, borderColor: tones[tone].line };
}

export const fieldSurface = {
  ...typeScale.input,
  backgroundColor: palette.inset,
  borderColor: palette.fieldBorder,
  borderRadius: radius.control,
  borderWidth: 1,
  color: palette.text,
  minHeight: size.touch,
} as const;
