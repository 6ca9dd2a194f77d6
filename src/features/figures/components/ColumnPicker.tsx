import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { numberText } from '@/utils/numberText';

import type { Sheet } from '../reading/readSheet';
import { choicesIn } from '../reading/reviewSheet';
import type { FigureName, Review, Source } from '../reading/types';
import { SheetChoices } from './SheetChoices';

const MOST_COLUMNS = 3;

type Props = {
  sheet: Sheet;
  figure: FigureName;
  figures: Review['figures'];
  onChoose: (answer: Source | null) => void;
};

/** The first few columns that can be read as the figure, with how many were not looked at. */
function columnsFor(sheet: Sheet, figure: FigureName, keys: string[]) {
  const found = [];
  let looked = 0;
  for (; looked < keys.length && found.length < MOST_COLUMNS; looked += 1) {
    const choices = choicesIn(sheet, figure, keys[looked]!);
    if (choices.length > 0) found.push(choices);
  }
  return { choices: found.flat(), unseen: keys.length - looked };
}

/** Changes a figure to any column, in any unit that its cells allow. */
export function ColumnPicker({ sheet, figure, figures, onChoose }: Props) {
  const [filter, setFilter] = useState('');
  const review = figures[figure];
  const wanted = filter.trim().toLowerCase();
  const likely = [...(review.chosen ? [review.chosen] : []), ...review.choices];
  // Columns that feed other figures are offered only to a search.
  const taken = Object.values(figures).map(({ chosen }) => chosen?.answer.column);
  const matching = sheet.columns.filter(({ key, heading, sample }) =>
    wanted ? `${heading} ${sample}`.toLowerCase().includes(wanted) : !taken.includes(key),
  );
  const keys = [
    ...(wanted ? [] : likely.flatMap(({ answer }) => answer.column ?? [])),
    ...matching.map(({ key }) => key),
  ];
  const { choices, unseen } = columnsFor(sheet, figure, [...new Set(keys)]);
  const noun = sheet.kind === 'page' ? 'label' : 'column';
  return (
    <Column>
      <Field
        label={`Find a ${noun}`}
        hint="By its name or its value."
        value={filter}
        onChangeText={setFilter}
      />
      {wanted !== '' && choices.length === 0 && <Text muted>No such {noun} can be read as this figure.</Text>}
      <SheetChoices
        sheet={sheet}
        figure={figure}
        choices={[...(wanted ? [] : likely), ...choices]}
        chosen={review.status === 'leftOut' ? null : review.chosen?.answer}
        leaveOutLabel="Leave it out"
        onChoose={onChoose}
      />
      {unseen > 0 && (
        <Text variant="small" muted>
          {numberText(unseen)} more. Type above to find one.
        </Text>
      )}
    </Column>
  );
}
