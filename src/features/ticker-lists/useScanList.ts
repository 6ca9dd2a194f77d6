import { Keyboard } from 'react-native';

import { MAX_ROUND_STOCKS } from '@/features/rounds/round';
import { useRound } from '@/features/rounds/useRound';
import { ExplainedError } from '@/utils/explainedError';
import { numberText } from '@/utils/numberText';

import { useTickerForm, type TickerForm } from './useTickerForm';

export const TOO_MANY = `A list can have at most ${numberText(MAX_ROUND_STOCKS)} stocks. Scan it in parts.`;

/** The form of Scan a list. The list stays in it, ready to be scanned again. */
export function useScanList(): TickerForm {
  const round = useRound('list');
  return useTickerForm(({ tickers }, { close }) => {
    if (tickers.length > MAX_ROUND_STOCKS) throw new ExplainedError(TOO_MANY);
    Keyboard.dismiss();
    round.start(tickers);
    close();
  });
}
