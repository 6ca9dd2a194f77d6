import { Answer } from '@/components/ui/Answer';
import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Column, Inline, Wrap } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';

import { REQUIRED_FIGURES } from '../figureNames';
import { ownAnswerFor } from '../ownAnswers';
import { reviewSheet } from '../reading/reviewSheet';
import type { FigureName } from '../reading/types';
import { rememberAnswers } from '../rememberedAnswers';
import {
  cellText,
  isNeededNow,
  originText,
  recalledLines,
  SHEET_FIGURES,
  SHEET_GROUPS,
  sheetSummary,
} from '../sheetText';
import type { Saving } from '../useSaving';
import type { OpenSheet, SheetControls } from '../useSheet';
import { ColumnPicker } from './ColumnPicker';
import { EntryReview } from './EntryReview';
import { FigureList } from './FigureList';
import { SheetQuestions } from './SheetQuestions';

type Props = Pick<SheetControls, 'answer' | 'askAgain' | 'pickDay'> & {
  open: OpenSheet;
  saving: Saving;
  knownTicker: string;
  onClose: () => void;
};

const DOUBTS = { asked: 'To answer', leftOut: 'Left out', sure: null, answered: null, missing: null };

/** What was read from a page or a table, what is unsure, and then the ratings. */
export function SheetReview({ open, saving, knownTicker, pickDay, answer, askAgain, onClose }: Props) {
  const { id, source, sheet, answers, recalled } = open;
  const review = reviewSheet(sheet, answers);
  const { figures, problem } = review;

  const isUnanswered = (figure: FigureName) =>
    figures[figure].status === 'asked' ||
    (figures[figure].status === 'missing' &&
      REQUIRED_FIGURES.includes(figure) &&
      ownAnswerFor(figure, sheet) !== null);
  const unanswered = SHEET_FIGURES.filter(isUnanswered);
  const questions = SHEET_FIGURES.filter((figure) => open.asked[figure] || unanswered.includes(figure));
  const asking = { open, review, unanswered, answer, knownTicker };
  const isWaiting = unanswered.some(isNeededNow);

  const list = (
    <FigureList
      groups={SHEET_GROUPS}
      intro={
        sheet.kind === 'page'
          ? 'Tap one to change it.'
          : 'Each with its column and a sample value. Tap one to change it.'
      }
      values={Object.fromEntries(
        SHEET_FIGURES.map((figure) => {
          const value = figures[figure].chosen?.value ?? null;
          return [figure, typeof value === 'string' ? cellText(value) : value];
        }),
      )}
      originOf={(figure) => figures[figure].chosen && originText(figures[figure].chosen)}
      doubtOf={(figure) => DOUBTS[figures[figure].status]}
      picker={(figure, close) => (
        <ColumnPicker
          sheet={sheet}
          figure={figure}
          review={figures[figure]}
          onChoose={(chosen) => {
            answer(figure, chosen);
            close();
          }}
        />
      )}
    />
  );

  return (
    <>
      <Answer cue={id} spoken={`${sheetSummary(sheet)}.${isWaiting ? ' It leaves questions open.' : ''}`}>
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
                <Button label="Ask me again" onPress={askAgain} />
              </Wrap>
            </>
          )}
        </Card>
      </Answer>
      <SheetQuestions title="Questions" figures={questions.filter(isNeededNow)} {...asking} />
      {problem !== null && !isWaiting && (
        <Callout message={problem}>
          <Text>If it is there under another name, choose it in the list below.</Text>
        </Callout>
      )}
      {problem === null && !isWaiting && (
        <EntryReview
          entry={{ key: id + JSON.stringify(answers), source, stocks: review.stocks }}
          saving={saving}
          asOf={{ day: open.day, pick: pickDay }}
          beforeSaving={() => rememberAnswers(sheet, answers)}
        />
      )}
      <SheetQuestions
        title="Other questions"
        intro="The six factors do not need these. Each is left out until you answer."
        figures={questions.filter((figure) => !isNeededNow(figure))}
        {...asking}
      />
      {list}
    </>
  );
}
