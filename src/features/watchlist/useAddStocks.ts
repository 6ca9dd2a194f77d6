import { useState } from 'react';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui/Toasts';
import { useTickerForm } from '@/features/ticker-lists/useTickerForm';

import { additionsText } from './additionsText';
import { watchAll } from './watchStore';

export type AddStocksForm = ReturnType<typeof useAddStocks>;

export function useAddStocks() {
  const [report, setReport] = useState<ReturnType<typeof additionsText>>();
  const form = useTickerForm(async ({ tickers, leftOut }, { draft, edit, close }) => {
    const additions = await watchAll(tickers);
    const outcome = additionsText(additions);
    const unread = draft.fileName
      ? []
      : leftOut.filter(({ reason }) => reason === 'noTicker' || reason === 'exchangeUnclear');
    // What did not go in stays in the field, to be corrected or added later.
    const kept = [...unread.map(({ text }) => text), ...additions.pastLimit];
    edit(kept.join('\n'));
    Keyboard.dismiss();
    const isWhole = kept.length + outcome.leftOut.length === 0;
    setReport(isWhole ? undefined : outcome);
    if (!isWhole) return;
    showToast(outcome.summary, 'action');
    close();
  });

  const open = () => {
    setReport(undefined);
    form.open();
  };
  return { ...form, open, report };
}
