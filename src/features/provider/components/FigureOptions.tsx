import { Column } from '@/components/ui/Layout';
import { Option } from '@/components/ui/Option';
import { FIGURES, REQUIRED_FIGURES } from '@/features/figures/figureNames';
import { figureText } from '@/features/figures/figureText';
import type { FieldChoice, FieldName } from '@/services/provider/set-up/findings/types';
import { numberText } from '@/utils/numberText';

type Props = {
  field: FieldName;
  choices: FieldChoice[];
  /** Null when the figure is left out, and undefined while it is a question. */
  chosen: FieldChoice | null | undefined;
  /** Those among the choices whose unit is not known yet, which show as the reply has them. */
  unitless?: FieldChoice[];
  leaveOutLabel: string;
  onChoose: (choice: FieldChoice | null) => void;
};

/** A figure's possible values, each with where it comes from. */
export function FigureOptions({ field, choices, chosen, unitless, leaveOutLabel, onChoose }: Props) {
  return (
    <Column role="radiogroup" aria-label={FIGURES[field].name} gap="xs">
      {choices.map((choice) => (
        <Option
          key={choice.expression}
          label={
            typeof choice.value === 'number' && unitless?.includes(choice)
              ? numberText(choice.value)
              : figureText(field, choice.value)
          }
          detail={choice.origin}
          checked={choice.expression === chosen?.expression}
          onPress={() => onChoose(choice)}
        />
      ))}
      {!REQUIRED_FIGURES.includes(field) && (
        <Option label={leaveOutLabel} checked={chosen === null} onPress={() => onChoose(null)} />
      )}
    </Column>
  );
}
