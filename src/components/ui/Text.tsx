import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { palette, tones, typeScale, type Tone } from '@/constants/theme';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  muted?: boolean;
  tabular?: boolean;
};

export function Text({
  variant = 'body',
  tone,
  muted = variant === 'label',
  tabular,
  style,
  ...rest
}: Props) {
  const ink = tone ? inks[tone] : muted && styles.muted;
  return (
    <NativeText {...rest} style={[styles.base, variants[variant], ink, tabular && styles.tabular, style]} />
  );
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }) {
  const variant = ({ 1: 'title', 2: 'heading', 3: 'lead' } as const)[level];
  return <Text role="heading" aria-level={level} variant={variant} {...rest} />;
}

const variants = StyleSheet.create(typeScale);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(tones).map(([tone, { ink }]) => [tone, { color: ink }])),
);
const styles = StyleSheet.create({
  base: { color: palette.text, flexShrink: 1, maxWidth: '100%' },
  muted: { color: palette.muted },
  // For figures only: it also widens the hyphens in prose.
  tabular: { fontVariant: ['tabular-nums'] },
});
