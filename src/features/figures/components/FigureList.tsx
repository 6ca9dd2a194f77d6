import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Heading, Text } from '@/components/ui/Text';
import { palette, space } from '@/constants/theme';
import type { FieldName } from '@/services/provider/set-up/findings/types';

import { FIGURE_GROUPS, FIGURES, type NamedFigure } from '../figureNames';
import { figureText } from '../figureText';

export type FigureValues<Name extends NamedFigure = FieldName> = Partial<
  Record<Name, number | string | null>
>;

export type FigureListProps<Name extends NamedFigure = FieldName> = {
  values: FigureValues<Name>;
  /** The figures under each heading, where they are not a profile's. */
  groups?: Record<string, Name[]>;
  /** Above the list, where figures can be changed. */
  intro?: string;
  /** Where a figure comes from, shown under its name. */
  originOf?: (field: Name) => string | null;
  /** What stands in place of a value that was expected, such as "To answer". */
  doubtOf: (field: Name) => string | null;
  /** Given when figures can be changed. */
  picker?: (field: Name, close: () => void) => ReactNode;
};

export function FigureList<Name extends NamedFigure = FieldName>({
  values,
  groups = FIGURE_GROUPS as Record<string, Name[]>,
  intro = 'Tap one to change it.',
  originOf,
  doubtOf,
  picker,
}: FigureListProps<Name>) {
  const [changing, setChanging] = useState<Name | null>(null);

  const row = (field: Name) => {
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
      {Object.entries(groups).map(([title, fields]) => (
        <Column key={title} gap="xs">
          <Heading level={3} variant="label">
            {title}
          </Heading>
          <View>{fields.map(row)}</View>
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
