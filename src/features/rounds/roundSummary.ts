import type { Tone } from '@/constants/theme';

import type { RoundList } from './round';
import { newsOf, type News } from './roundNews';
import {
  countRoundScans,
  readFailures,
  readNotableScans,
  readTally,
  type StockFailure,
  type Tally,
} from './roundStore';

export type Summary = { tally: Tally; news: News[]; failures: StockFailure[]; wereCompared: boolean };

/** Null when the list has no round, or a finished one with no scans to show: they were deleted, or it fetched prices. */
export async function readSummary(list: RoundList, seesHalal: boolean): Promise<Summary | null> {
  const tally = await readTally(list);
  if (tally.total === 0) return null;
  const { saved, compared } = await countRoundScans(list);
  if (tally.done > 0 && saved === 0 && tally.left === 0) return null;
  return {
    tally,
    news: newsOf(await readNotableScans(list), seesHalal),
    failures: await readFailures(list),
    wereCompared: compared > 0,
  };
}

/** That of its worst news. Green is for a round that went well and brought only good news. */
export function toneOf({ tally, news, failures }: Summary): Tone {
  const worst = news[0]?.tone ?? 'neutral';
  return worst !== 'negative' && (tally.left > 0 || failures.length > 0) ? 'caution' : worst;
}
