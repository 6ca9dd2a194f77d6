import { useState } from 'react';

import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';

import { useGuidedSetup } from '../useGuidedSetup';
import { ConnectedStep } from './ConnectedStep';
import { ExamplesStep } from './ExamplesStep';
import { ReviewStep } from './ReviewStep';

export function ConnectScreen() {
  const setup = useGuidedSetup();
  const [isSaved, setIsSaved] = useState(false);
  const { ask, dialog } = useConfirm();
  const { draft, typed } = setup;
  useDiscardGuard(!isSaved && (typed.addresses !== '' || typed.key !== ''), ask);

  return (
    <>
      {!draft && <ExamplesStep setup={setup} />}
      {draft && !isSaved && <ReviewStep setup={setup} draft={draft} onSaved={() => setIsSaved(true)} />}
      {draft && isSaved && <ConnectedStep ticker={draft.examples.ticker} />}
      {dialog}
    </>
  );
}
