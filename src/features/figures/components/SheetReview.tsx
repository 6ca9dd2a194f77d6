import { Answer } from '@/components/ui/Answer';
import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Column, Inline, Wrap } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';

import { questionsOf } from '../questions';
import { reviewSheet } from '../reading/reviewSheet';
import { rememberAnswers } from '../rememberedAnswers';
import { recalledLines, sheetSummary } from '../sheetText';
import type { Saving } from '../useSaving';
import type { OpenSheet, SheetControls } from '../useSheet';
import { EntryReview } from './EntryReview';
import { SheetFigures } from './SheetFigures';
import { SheetQuestions } from './SheetQuestions';

type Props = Pick<SheetControls, 'answer' | 'askAgain' | 'pickDay'> & {
  open: OpenSheet;
  saving: Saving;
  knownTicker: string;
  onClose: () => void;
};

/** What was read from a page or a table, what is unsure, and then the ratings. */
export function SheetReview({ open, saving, knownTicker, pickDay, answer, askAgain, onClose }: Props) {
  const { id, source, sheet, answers, recalled } = open;
  const review = reviewSheet(sheet, answers);
  const { questions, fault, canRate } = questionsOf(open, review);
  const isAsking = questions.some(({ isOpen }) => isOpen);
  return (
    <>
      <Answer cue={id} spoken={`${sheetSummary(sheet)}.${isAsking ? ' It leaves questions open.' : ''}`}>
        <Card>
          <Inline>
            <Column gap="xxs" grow>
              <Heading level={2} variant="lead">
                {source}
              </Heading>
              <Text variant="small" muted>
                {sheetSummary(sheet)}
              </Text>
            </Column>
            <Button label="Change" disabled={saving.isUnderWay} onPress={onClose} />
          </Inline>
          {recalled.length > 0 && (
            <>
              <Text muted>Your answers for these headings last time:</Text>
              <Bullets lines={recalledLines(recalled, review)} />
              <Wrap>
                <Button label="Ask me again" disabled={saving.isUnderWay} onPress={askAgain} />
              </Wrap>
            </>
          )}
        </Card>
      </Answer>
      <SheetQuestions questions={questions} open={open} knownTicker={knownTicker} answer={answer} />
      {fault !== null && (
        <Callout message={fault}>
          <Text>If it is there under another name, choose it in the list below.</Text>
        </Callout>
      )}
      {canRate && (
        <EntryReview
          entry={{ key: id + JSON.stringify(answers), source, stocks: review.stocks }}
          saving={saving}
          asOf={{ day: open.day, pick: pickDay }}
          cue={isAsking || recalled.length > 0 ? null : id}
          beforeSaving={() => rememberAnswers(sheet, answers)}
        />
      )}
      <SheetFigures sheet={sheet} figures={review.figures} answer={answer} />
    </>
  );
}
