import { StyleSheet } from 'react-native';

import { palette, radius, space, tones, type Tone } from '@/constants/theme';

import { Icon, type GlyphName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Action = { label: string; onPress: () => void; disabled?: boolean };

export function Button({
  label,
  kind = 'outline',
  ...rest
}: Action & { kind?: 'filled' | 'outline' | 'danger' }) {
  return (
    <Tappable {...rest} style={[styles.frame, styles.padded, styles[kind]]}>
      <Text
        variant="strong"
        tone={kind === 'danger' ? 'negative' : 'action'}
        style={[styles.label, kind === 'filled' && styles.onFill]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export function GlyphButton({
  label,
  icon,
  tone = 'action',
  ...rest
}: Action & { icon: GlyphName; tone?: Tone }) {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.frame, styles.glyph]}>
      <Icon name={icon} tone={tone} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', borderRadius: radius.control, borderWidth: 1, justifyContent: 'center' },
  padded: { maxWidth: '100%', paddingHorizontal: space.lg, paddingVertical: space.sm },
  filled: { backgroundColor: tones.action.line, borderColor: tones.action.line },
  outline: { borderColor: palette.fieldBorder },
  danger: { borderColor: tones.negative.line },
  glyph: { backgroundColor: palette.inset, borderColor: palette.border },
  label: { textAlign: 'center' },
  onFill: { color: palette.page },
});
