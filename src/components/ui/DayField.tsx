import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { dayText, localDay, noonOf } from '@/utils/time';

import { Button } from './Button';
import { Labelled, type FieldLabels } from './Field';

/** `value` and `latest` are calendar dates, as YYYY-MM-DD. */
export type DayFieldProps = FieldLabels & {
  value: string;
  latest: string;
  onChangeText: (day: string) => void;
};

export function DayField({ value, latest, onChangeText, ...labels }: DayFieldProps) {
  const [open, setOpen] = useState(false);
  return (
    <Labelled {...labels}>
      <Button label={dayText(value)} onPress={() => setOpen(!open)} />
      {open && (
        <DateTimePicker
          accessibilityLabel={labels.label}
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          value={noonOf(value)}
          maximumDate={noonOf(latest)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            // Android's picker is a dialog, which has closed; the iOS calendar stays while a month is chosen.
            setOpen(Platform.OS === 'ios');
            onChangeText(localDay(date));
          }}
        />
      )}
    </Labelled>
  );
}
