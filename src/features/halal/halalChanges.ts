import { changeLine, type Changes } from '@/features/rating/sinceLastScan';
import { MISSING } from '@/utils/numberText';

import { FINDING_BADGES, HALAL_WORDS } from './halalText';
import { HALAL_RATIOS, outcomeOf, ratioText, type HalalRatio } from './ratios';
import type { HalalResult } from './screenHalal';

type Screened = { halal: HalalResult; industry: string };

const OUTCOME_NOTES = { pass: ' (passes)', fail: ' (fails)', missing: '' };

const standingText = (ratio: HalalRatio, { halal }: Screened) =>
  ratioText(ratio, halal) + OUTCOME_NOTES[outcomeOf(ratio, halal)];

const businessText = ({ halal, industry }: Screened) =>
  `${industry || MISSING} (${FINDING_BADGES[halal.sectorFinding].label.toLowerCase()})`;

/** The verdict when it changed, with the tests that changed it. Ratios that only drifted are among the figures. */
export function halalChanges(before: Screened, after: Screened): Changes {
  const ratioLine = (ratio: HalalRatio) =>
    changeLine(ratio.name, standingText(ratio, before), standingText(ratio, after));
  const business = changeLine('Line of business', businessText(before), businessText(after));
  const figures = [...HALAL_RATIOS.flatMap(ratioLine), ...business];
  if (before.halal.status === after.halal.status) return { verdicts: [], figures };

  const causes = [
    ...HALAL_RATIOS.filter(
      (ratio) => outcomeOf(ratio, before.halal) !== outcomeOf(ratio, after.halal),
    ).flatMap(ratioLine),
    ...(before.halal.sectorFinding === after.halal.sectorFinding ? [] : business),
  ];
  const change = `The Halal verdict changed: ${HALAL_WORDS[before.halal.status]}→${HALAL_WORDS[after.halal.status]}`;
  return {
    verdicts: [`${[change, ...causes].join('. ')}.`],
    figures: figures.filter((line) => !causes.includes(line)),
  };
}
