import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Option } from '@/components/ui/Option';
import { useDraft } from '@/components/ui/useDraft';

import { FIGURES, REQUIRED_FIGURES } from '../figureNames';
import { ownAnswerFor, type OwnAnswer } from '../ownAnswers';
import type { Sheet } from '../reading/readSheet';
import type { Choice, FigureName, Source } from '../reading/types';
import { choiceDetail, choiceLabel } from '../sheetText';

type Props = {
  sheet: Sheet;
  figure: FigureName;
  choices: Choice[];
  /** Null when the figure is left out, and undefined while nothing is chosen. */
  chosen: Source | null | undefined;
  leaveOutLabel: string;
  /** What the ticker's field starts with. */
  knownTicker?: string;
  onChoose: (answer: Source | null) => void;
};

const keyOf = ({ column, factor = 1, decimalMark, text }: Source) =>
  JSON.stringify([column, factor, decimalMark, text]);

/** The ways to read one figure, each with its sample value, and a field where the user can give their own. */
export function SheetChoices({
  sheet,
  figure,
  choices,
  chosen,
  leaveOutLabel,
  knownTicker = '',
  onChoose,
}: Props) {
  const own = ownAnswerFor(figure, sheet);
  const isChosen = ({ answer }: Choice) => Boolean(chosen) && keyOf(answer) === keyOf(chosen!);
  const ownText = chosen?.text !== undefined && !choices.some(isChosen) ? chosen.text : null;
  const distinct = new Map(choices.map((choice) => [keyOf(choice.answer), choice]));
  const canLeaveOut = !REQUIRED_FIGURES.includes(figure);
  return (
    <Column>
      {(choices.length > 0 || canLeaveOut || ownText !== null) && (
        <Column role="radiogroup" aria-label={FIGURES[figure].name} gap="xs">
          {[...distinct].map(([key, choice]) => (
            <Option
              key={key}
              label={choiceLabel(figure, choice)}
              detail={choiceDetail(figure, choice)}
              checked={isChosen(choice)}
              onPress={() => onChoose(choice.answer)}
            />
          ))}
          {ownText !== null && (
            <Option
              label={ownText}
              detail="As you typed it"
              checked
              onPress={() => onChoose({ text: ownText })}
            />
          )}
          {canLeaveOut && (
            <Option label={leaveOutLabel} checked={chosen === null} onPress={() => onChoose(null)} />
          )}
        </Column>
      )}
      {own && (
        <OwnField
          {...own}
          start={figure === 'ticker' ? knownTicker : ''}
          onUse={(text) => onChoose({ text })}
        />
      )}
    </Column>
  );
}

function OwnField({
  label,
  hint,
  read,
  start,
  onUse,
}: OwnAnswer & { start: string; onUse: (text: string) => void }) {
  const draft = useDraft<{ text: string }>({ text: start }, ({ text }) => ({ text: read(text) }));
  const use = () => {
    const values = draft.submit();
    if (values) onUse(values.text);
  };
  return (
    <Field
      label={label}
      hint={hint}
      onSubmitEditing={use}
      beside={<Button label="Use" onPress={use} />}
      {...draft.field('text')}
    />
  );
}
