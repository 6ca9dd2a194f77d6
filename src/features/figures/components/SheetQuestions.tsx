import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';

import type { FigureName, Review } from '../reading/types';
import { questionTitle } from '../sheetText';
import type { OpenSheet, SheetControls } from '../useSheet';
import { SheetChoices } from './SheetChoices';

type Props = Pick<SheetControls, 'answer'> & {
  title: string;
  intro?: string;
  figures: FigureName[];
  /** Those of `figures` that have no answer yet. */
  unanswered: FigureName[];
  open: OpenSheet;
  review: Review;
  knownTicker?: string;
};

export function SheetQuestions({
  title,
  intro,
  figures,
  unanswered,
  open,
  review,
  knownTicker,
  answer,
}: Props) {
  if (figures.length === 0) return null;
  return (
    <Card
      title={title}
      stripe={figures.some((figure) => unanswered.includes(figure)) ? 'caution' : 'positive'}
    >
      {intro !== undefined && <Text muted>{intro}</Text>}
      {figures.map((figure) => {
        const question = open.asked[figure] ?? review.figures[figure];
        return (
          <Column key={figure}>
            <Heading level={3}>{questionTitle(figure, question)}</Heading>
            {question.doubt !== undefined && <Text muted>{question.doubt}</Text>}
            <SheetChoices
              sheet={open.sheet}
              figure={figure}
              choices={question.choices}
              chosen={unanswered.includes(figure) ? undefined : open.answers[figure]}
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
