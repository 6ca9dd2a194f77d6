import { fieldSurface, space } from '@/constants/theme';

import type { DayFieldProps } from './DayField';
import { Labelled } from './Field';

export function DayField({ value, latest, onChangeText, ...labels }: DayFieldProps) {
  return (
    <Labelled {...labels}>
      <input
        type="date"
        aria-label={labels.label}
        aria-invalid={labels.problem !== undefined}
        max={latest}
        value={value}
        onChange={(event) => onChangeText(event.target.value)}
        style={{
          ...fieldSurface,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          paddingInline: space.md,
          width: '100%',
        }}
      />
    </Labelled>
  );
}
