import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Heading, Text } from '@/components/ui/Text';
import { openFields } from '@/services/provider/set-up/answers';
import type { Findings } from '@/services/provider/set-up/findings/types';

import { questionsOf } from '../questions';
import { questionText } from '../questionText';
import type { GuidedSetup } from '../useGuidedSetup';
import { FigureOptions } from './FigureOptions';

type Props = Pick<GuidedSetup, 'answers' | 'answer'> & {
  findings: Findings;
  ticker: string;
};

export function QuestionsCard({ findings, answers, answer, ticker }: Props) {
  const questions = questionsOf(findings, answers);
  if (questions.length === 0) return null;
  return (
    <Card title="Questions" stripe={openFields(findings, answers).length === 0 ? 'positive' : 'caution'}>
      <Text muted>
        The replies leave these open. Compare with {ticker} on any finance site. If no answer fits, change the
        figure in the list below.
      </Text>
      {questions.map(({ field, choices }) => (
        <Column key={field}>
          <Heading level={3}>{questionText(field, choices)}</Heading>
          <FigureOptions
            field={field}
            choices={choices}
            chosen={answers[field]}
            leaveOutLabel="Not sure: skip it"
            onChoose={(choice) => answer(field, choice)}
          />
        </Column>
      ))}
    </Card>
  );
}
