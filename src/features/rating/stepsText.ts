import { capitalised, countWord } from '@/utils/words';

import { MIN_FACTORS, RATINGS } from './bands';
import { edgeText, FACTORS, factorValueText, type FactorValues } from './factors';
import { UNRATED_QUOTE_DAYS } from './quoteAge';
import { nearestSteps, type Direction, type FactorMove } from './ratingSteps';
import type { Scoring } from './score';

/** An answer with no `moves` is a whole sentence in its `lead`. */
export type StepsAnswer = { direction?: Direction; lead: string; moves: string[] };

const stepCount = (steps: number) => `${countWord(steps)} ${steps === 1 ? 'step' : 'steps'}`;

function moveText({ factor, value, steps, edge, rises, reachingIsEnough }: FactorMove): string {
  const to = edgeText(factor, edge);
  const count = steps > 1 ? `; ${stepCount(steps)}` : '';
  if (factor === 'peRatio' && value <= 0)
    return `a profit, at a P/E ${reachingIsEnough ? `of ${to} or less` : `below ${to}`} (now no profit${count})`;
  const [reaching, passing] = rises ? ['reaching', 'rising above'] : ['falling to', 'falling below'];
  const now = factorValueText(factor, value, false);
  return `${FACTORS[factor].mention} ${reachingIsEnough ? reaching : passing} ${to} (now ${now}${count})`;
}

/** What would change the rating: up, then down. */
export function stepsAnswers(stock: FactorValues & Scoring): StepsAnswer[] {
  if (stock.insufficientData) {
    const lead =
      stock.factorsReported < MIN_FACTORS
        ? `Only more data would change it: a rating needs ${MIN_FACTORS} factors with a figure.`
        : `Only newer data would change it: a rating needs a price from the last ${UNRATED_QUOTE_DAYS} days.`;
    return [{ lead, moves: [] }];
  }
  const paths = nearestSteps(stock);
  return (['up', 'down'] as const).map((direction) => {
    const path = paths[direction];
    const lead = path
      ? `${capitalised(stepCount(path.steps))} from ${RATINGS[path.rating].label}`
      : `${RATINGS[stock.rating].label} is the ${direction === 'up' ? 'highest' : 'lowest'} rating.`;
    return { direction, lead, moves: path?.moves.map(moveText) ?? [] };
  });
}

export function stepsLine({ lead, moves }: StepsAnswer): string {
  const listed = moves.map((move, index) => (index > 0 && index === moves.length - 1 ? `and ${move}` : move));
  return moves.length === 0 ? lead : `${lead}: ${listed.join(', ')}.`;
}
