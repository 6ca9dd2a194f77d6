import { StyleSheet } from 'react-native';

import { palette, radius, space, tones } from '@/constants/theme';

import { Labelled } from './Field';
import { Icon, type GlyphName } from './Icon';
import { Wrap } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

type ChipProps = {
  label: string;
  checked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'switch' | 'button';
  /** For a button: whether the choices that it unfolds are showing. */
  expanded?: boolean;
  /** Shares the line's spare width with its neighbours. */
  fills?: boolean;
  icon?: GlyphName;
  spokenLabel?: string;
};

export function Chip({
  label,
  checked,
  onPress,
  role = 'checkbox',
  expanded,
  fills,
  icon,
  spokenLabel,
}: ChipProps) {
  const glyph = checked ? 'check' : icon;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : checked}
      aria-expanded={expanded}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked, fills && styles.fills]}
    >
      {glyph && <Icon name={glyph} size={16} tone={checked ? 'action' : undefined} />}
      <Text variant="badge" tone={checked ? 'action' : 'neutral'}>
        {label}
      </Text>
      {expanded && !glyph && <Icon name="up" size={16} />}
    </Tappable>
  );
}

type ChoicesProps<T extends string> = {
  label: string;
  options: Partial<Record<T, string>>;
  value: T;
  onChange: (value: T) => void;
};

export function Choices<T extends string>({ label, options, value, onChange }: ChoicesProps<T>) {
  return (
    <Labelled label={label}>
      <Wrap role="radiogroup" aria-label={label} gap="xs">
        {(Object.keys(options) as T[]).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={options[option]!}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Wrap>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderColor: palette.fieldBorder,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
  fills: { flexGrow: 1, paddingHorizontal: space.xs },
  checked: { backgroundColor: tones.action.fill, borderColor: tones.action.line },
});
