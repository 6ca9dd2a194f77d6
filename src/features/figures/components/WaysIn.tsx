import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Choices';
import { Wrap } from '@/components/ui/Layout';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { quoteDay } from '@/features/prices/priceAge';
import type { StockData } from '@/services/market-data/types';
import { useNow } from '@/services/queries/Clock';
import { dayText, localDay } from '@/utils/time';

import { openSaved } from '../openSaved';
import { NOTHING_TYPED, readTypedStock, typedEntry, typingOf, type TypedStock } from '../typedStock';
import { useSaving } from '../useSaving';
import { useSheet } from '../useSheet';
import { useStockDraft } from '../useStockDraft';
import { EntryReview } from './EntryReview';
import { PasteCard } from './PasteCard';
import { SheetReview } from './SheetReview';
import { TypedForm } from './TypedForm';

type Props = {
  ticker: string;
  /** An earlier scan's figures, which fill the form. */
  earlier?: StockData;
  startsTyping: boolean;
};

const INTRO =
  'Type a price and any figures that you have, as a finance page shows them: $227.50, 28.5x, (5.8%).';

/** Holds what was typed and what was pasted, so that switching between the two loses neither. */
export function WaysIn({ ticker, earlier, startsTyping }: Props) {
  const today = localDay(useNow());
  const [isTyping, setIsTyping] = useState(startsTyping);
  const draft = useStockDraft<TypedStock>(
    earlier ? typingOf(ticker, earlier) : { ...NOTHING_TYPED, ticker },
    (typed) => readTypedStock(typed, today),
  );
  const pasted = useSheet();
  const [typedDay, setTypedDay] = useState<string>();
  const saving = useSaving();
  // The rating follows each keystroke, but only the button brings it into view.
  const [cue, setCue] = useState<number | null>(null);
  if (cue !== null && !draft.values) setCue(null);

  const earlierDay = earlier?.quotedAt ? quoteDay(earlier.quotedAt) : undefined;
  // An old price must not pass for today's just because its form was opened again.
  const priceDay = draft.values?.price === earlier?.price ? earlierDay : undefined;

  const { ask, dialog } = useConfirm();
  const hasUnsaved = draft.edited || (pasted.text.trim() !== '' && !pasted.open);
  useDiscardGuard(hasUnsaved && !saving.isDone, ask);
  // Leaves only once the guard is lifted, and not from under another screen.
  const isLeaving = useIsFocused() && saving.isDone;
  const leave = useEffectEvent(() => openSaved(saving.outcome!.savedIds, saving.request!.changed));
  useEffect(() => {
    if (!isLeaving) return;
    // Taking down the review and drawing History are too much for one task.
    const timer = setTimeout(() => leave());
    return () => clearTimeout(timer);
  }, [isLeaving]);
  if (saving.isDone) return <Callout tone="positive" message="Saved." />;

  const chooseWay = (typing: boolean) => () => {
    if (saving.isUnderWay) return;
    saving.forget();
    setCue(null);
    setIsTyping(typing);
  };
  const submit = () => {
    if (!draft.submit()) return;
    Keyboard.dismiss();
    setCue(draft.submits);
  };
  const closeSheet = () => {
    saving.forget();
    pasted.close();
  };

  return (
    <>
      <Wrap role="radiogroup" aria-label="How to enter figures" gap="xs">
        <Chip role="radio" fills label="Paste or open" checked={!isTyping} onPress={chooseWay(false)} />
        <Chip role="radio" fills label="Type one stock" checked={isTyping} onPress={chooseWay(true)} />
      </Wrap>
      {isTyping ? (
        <>
          <TypedForm
            draft={draft}
            intro={
              earlierDay
                ? `These are the figures as of ${dayText(earlierDay)}. Change those that have moved.`
                : INTRO
            }
            onSubmit={submit}
          />
          {draft.submitted && draft.values && (
            <EntryReview
              entry={typedEntry(draft.values)}
              asOf={{ day: typedDay ?? priceDay, pick: setTypedDay }}
              saving={saving}
              cue={cue}
            />
          )}
        </>
      ) : pasted.open ? (
        <SheetReview
          {...pasted}
          open={pasted.open}
          saving={saving}
          knownTicker={draft.typed.ticker}
          onClose={closeSheet}
        />
      ) : (
        <PasteCard {...pasted} />
      )}
      {dialog}
    </>
  );
}
