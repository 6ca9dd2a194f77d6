import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';

import { useGuidedSetup } from '../useGuidedSetup';
import { useProviderSetup } from '../useProviderSetup';
import { ConnectedStep } from './ConnectedStep';
import { ExamplesStep } from './ExamplesStep';
import { ReviewStep } from './ReviewStep';
import { SavedSetupStep } from './SavedSetupStep';

export function ConnectScreen() {
  const { status, summary, isChecking } = useProviderSetup();
  const setup = useGuidedSetup();
  const [isReplacing, setIsReplacing] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const { ask, dialog } = useConfirm();
  const { draft, typed } = setup;
  const hasTyped = typed.addresses !== '' || typed.key !== '';
  useDiscardGuard(!isSaved && hasTyped, ask);

  if (isChecking) return <Screen title="Data provider" />;
  if (status && !isReplacing && !hasTyped)
    return <SavedSetupStep status={status} summary={summary} onReplace={() => setIsReplacing(true)} />;
  return (
    <>
      {!draft && <ExamplesStep setup={setup} />}
      {draft && !isSaved && <ReviewStep setup={setup} draft={draft} onSaved={() => setIsSaved(true)} />}
      {draft && isSaved && <ConnectedStep ticker={draft.examples.ticker} />}
      {dialog}
    </>
  );
}
