import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { palette, space } from '@/constants/theme';
import type { FieldName } from '@/services/provider/set-up/findings/types';

import { FIGURE_GROUPS, FIGURES } from '../figureNames';
import { figureText } from '../figureText';

export type FigureValues = Partial<Record<FieldName, number | string | null>>;

export type FigureListProps = {
  values: FigureValues;
  /** Above the list, where figures can be changed. */
  intro?: string;
  /** Figures that have no row. */
  without?: FieldName[];
  /** Where a figure comes from, shown under its name. */
  originOf?: (field: FieldName) => string | null;
  /** What stands in place of a value that was expected, such as "To answer". */
  doubtOf: (field: FieldName) => string | null;
  /** Given when figures can be changed. */
  picker?: (field: FieldName, close: () => void) => ReactNode;
};

export function FigureList({
  values,
  intro = 'Tap one to change it.',
  without = [],
  originOf,
  doubtOf,
  picker,
}: FigureListProps) {
  const [changing, setChanging] = useState<FieldName | null>(null);

  const row = (field: FieldName) => {
    const value = values[field] ?? null;
    const doubt = value === null ? doubtOf(field) : null;
    const origin = originOf?.(field);
    const isOpen = field === changing;
    const content = (
      <Wrap spread grow>
        <View style={styles.name}>
          <Text muted>{FIGURES[field].name}</Text>
          {origin ? (
            <Text variant="small" tone="neutral">
              {origin}
            </Text>
          ) : null}
        </View>
        <Text
          variant={value === null ? 'body' : 'strong'}
          muted={value === null}
          tone={doubt ? 'caution' : undefined}
        >
          {value === null ? (doubt ?? 'N/A') : figureText(field, value)}
        </Text>
      </Wrap>
    );
    return (
      <View key={field} style={[styles.ruled, isOpen && styles.open]}>
        {picker ? (
          <Tappable
            aria-expanded={isOpen}
            onPress={() => setChanging(isOpen ? null : field)}
            style={styles.row}
          >
            {content}
            <Icon name={isOpen ? 'up' : 'down'} size={18} />
          </Tappable>
        ) : (
          <View accessible style={styles.row}>
            {content}
          </View>
        )}
        {isOpen && picker?.(field, () => setChanging(null))}
      </View>
    );
  };

  return (
    <Card title="The figures">
      {picker && <Text muted>{intro}</Text>}
      {Object.entries(FIGURE_GROUPS).map(([title, fields]) => (
        <Column key={title} gap="xs">
          <Heading level={3} variant="label">
            {title}
          </Heading>
          <View>{fields.filter((field) => !without.includes(field)).map(row)}</View>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopColor: palette.border, borderTopWidth: 1 },
  name: { maxWidth: '100%' },
  open: { paddingBottom: space.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.sm, paddingVertical: space.sm },
});
