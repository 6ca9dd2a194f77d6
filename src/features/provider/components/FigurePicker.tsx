import { useMemo, useState } from 'react';

import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { figureText } from '@/features/figures/figureText';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import { pickableValues, unitVariants } from '@/services/provider/set-up/findings/pickableValues';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';
import { isCurrencyCode } from '@/utils/money';
import { numberText } from '@/utils/numberText';

import { questionText } from '../questionText';
import { FigureOptions } from './FigureOptions';

const MOST_SHOWN = 6;

type Props = {
  draft: ProviderDraft;
  field: FieldName;
  chosen: FieldChoice | null | undefined;
  /** The chosen currency's expression, so that a price in pence shows as a scan reads it. */
  currency?: string;
  onChoose: (choice: FieldChoice | null) => void;
};

const bare = (text: string) =>
  text
    .toLowerCase()
    .replace(/[\s,_]/g, '')
    .replace('−', '-');

/** Some providers name no currency, so a typed code is a choice too. */
function typedCurrency(code: string): FieldChoice[] {
  const value = code === 'GBp' ? 'GBX' : code.toUpperCase();
  return isCurrencyCode(code)
    ? [{ expression: `'${value}'`, value, origin: 'The same for every stock of this exchange', requests: [] }]
    : [];
}

/** Changes a figure to any value in the replies. One picked by hand has no known unit, so that is asked next. */
export function FigurePicker({ draft, field, chosen, currency, onChoose }: Props) {
  const [filter, setFilter] = useState('');
  const [units, setUnits] = useState<FieldChoice[] | null>(null);
  const takesCode = /currency/i.test(field);
  const found = [...(draft.findings[field]?.choices ?? []), ...(chosen ? [chosen] : [])];
  const pickable = useMemo(
    () => pickableValues(draft.replies, field, draft.examples, currency),
    [draft, field, currency],
  );
  const others = pickable.filter((other) => found.every(({ expression }) => expression !== other.expression));
  const pick = (choice: FieldChoice | null) => {
    const variants = choice && others.includes(choice) ? unitVariants(draft.replies, field, choice) : [];
    if (variants.length > 1) setUnits(variants);
    else onChoose(choice);
  };
  if (units) {
    return (
      <Column>
        <Heading level={3}>{questionText(field, units)}</Heading>
        <FigureOptions
          field={field}
          choices={units}
          chosen={undefined}
          leaveOutLabel="Leave it out"
          onChoose={onChoose}
        />
      </Column>
    );
  }

  const all = [...found, ...others];
  const matching = all.filter(({ origin, value }) =>
    bare(`${origin} ${value} ${figureText(field, value)}`).includes(bare(filter)),
  );
  const offered = [...matching, ...(takesCode ? typedCurrency(filter.trim()) : [])];
  const choices = [...new Map(offered.map((choice) => [choice.expression, choice])).values()];
  return (
    <Column>
      <Field
        label="Find in the replies"
        hint={takesCode ? 'A name, or a code such as USD.' : 'A name or a value.'}
        value={filter}
        onChangeText={setFilter}
      />
      <FigureOptions
        field={field}
        choices={choices.slice(0, MOST_SHOWN)}
        chosen={chosen}
        unitless={others}
        leaveOutLabel="Leave it out"
        onChoose={pick}
      />
      {choices.length === 0 && <Text muted>Nothing in the replies matches.</Text>}
      {choices.length > MOST_SHOWN && (
        <Text variant="small" muted>
          {numberText(choices.length - MOST_SHOWN)} more. Type above to narrow them.
        </Text>
      )}
    </Column>
  );
}
