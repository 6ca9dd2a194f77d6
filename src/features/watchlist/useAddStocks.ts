import { useState } from 'react';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui/Toasts';
import { useAction } from '@/services/queries/useAction';

import { additionsText } from './additionsText';
import { readTickerList, type TickerList } from './readTickerList';
import { watchAll } from './watchStore';

export type AddStocksForm = ReturnType<typeof useAddStocks>;

/** The form's state is the screen's, so that closing the form loses no typing. */
export function useAddStocks() {
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const adding = useAction({
    mutationFn: async (list: TickerList) => ({ ...list, ...(await watchAll(list.tickers)) }),
    onSuccess: (outcome) => {
      const { summary, leftOut } = additionsText(outcome);
      // What did not go in stays in the field, to be corrected or added later.
      setTyped([...outcome.invalid, ...outcome.pastLimit].join('\n'));
      Keyboard.dismiss();
      if (leftOut.length > 0) return;
      showToast(summary, 'action');
      setIsOpen(false);
    },
  });

  const add = () => {
    const list = readTickerList(typed);
    setProblem(list.problem);
    if (list.value) adding.run(list.value);
  };
  const edit = (text: string) => {
    setTyped(text);
    setProblem(undefined);
  };
  const close = () => {
    adding.reset();
    setIsOpen(false);
  };

  const report = adding.data && additionsText(adding.data);
  return { isOpen, open: () => setIsOpen(true), close, typed, problem, edit, add, report };
}
