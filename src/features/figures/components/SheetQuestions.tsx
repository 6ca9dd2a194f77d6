import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';

import type { SheetQuestion } from '../questions';
import { questionTitle } from '../sheetText';
import type { OpenSheet, SheetControls } from '../useSheet';
import { SheetChoices } from './SheetChoices';

type Props = Pick<SheetControls, 'answer'> & {
  questions: SheetQuestion[];
  open: OpenSheet;
  knownTicker: string;
};

const OPTIONAL = 'The rating does not need this, and it is left out until you answer.';

export function SheetQuestions({ questions, open, knownTicker, answer }: Props) {
  if (questions.length === 0) return null;
  return (
    <Card title="Questions" stripe={questions.some(({ isOpen }) => isOpen) ? 'caution' : 'positive'}>
      {questions.map((question) => {
        const { figure, doubt, choices, example, isOpen, isNeeded } = question;
        const note = [doubt, !isNeeded && OPTIONAL].filter(Boolean).join(' ');
        return (
          <Column key={figure}>
            <Heading level={3}>{questionTitle(figure, choices, example)}</Heading>
            {note !== '' && (
              <Text variant="small" muted>
                {note}
              </Text>
            )}
            <SheetChoices
              sheet={open.sheet}
              figure={figure}
              choices={choices}
              chosen={isOpen ? undefined : open.answers[figure]}
              leaveOutLabel="Not sure: leave it out"
              knownTicker={knownTicker}
              onChoose={(chosen) => answer(figure, chosen, question)}
            />
          </Column>
        );
      })}
    </Card>
  );
}
