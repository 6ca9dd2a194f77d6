import { planRound, readListed, saveRound } from '@/features/rounds/roundStore';
import { readSummary } from '@/features/rounds/roundSummary';
import { tallyText } from '@/features/rounds/roundText';
import { runRound } from '@/features/rounds/runRound';

import { clock } from './clock';

/** As the Continue button does. Gives what ended the round early, and its summary's first line. */
export async function continueRound(list, options = {}) {
  const error = await runRound(list, {
    isPremium: true,
    stopping: new AbortController(),
    onProgress: () => undefined,
    ...options,
  }).catch((failure) => failure);
  const summary = await readSummary(list, options.isPremium ?? true);
  return { ...summary, error, text: summary && tallyText(list, summary.tally) };
}

export async function startRound(list, { tickers, ...options } = {}) {
  await saveRound(list, await planRound(list, tickers ?? (await readListed(list)), clock.now()));
  return continueRound(list, options);
}
