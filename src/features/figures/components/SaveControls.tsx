import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Column, Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { causeOf } from '@/utils/explainedError';

import { openRanking } from '../openSaved';
import type { Shares } from '../previews';
import { planText, progressText, repeatsText, saveLabel, savedText } from '../savingText';
import type { Saving } from '../useSaving';

type Props = PropsWithChildren<{
  shares: Shares;
  scansLeft: number;
  saving: Saving;
  /** Absent while the ratings on show are not the ones that would be saved. */
  onSave?: () => void;
}>;

/** Save, its progress, and why fewer may be saved than were read. `children` stand above the button. */
export function SaveControls({ shares, scansLeft, saving, onSave, children }: Props) {
  const { request, saved, outcome, error } = saving;
  if (request && saving.isUnderWay) {
    return (
      <Callout tone="action" message={progressText(saved, request.scans.length)}>
        <Wrap>
          <Button label="Stop" onPress={saving.stop} />
        </Wrap>
      </Callout>
    );
  }

  const { toSave, repeats, beyondPlan } = shares;
  const [repeated, plan] = [repeatsText(shares), planText(shares, scansLeft)];
  const isAllSaved = toSave.length + beyondPlan === 0;
  return (
    <Column gap="md">
      {children}
      {outcome && !outcome.isWhole && (
        <Callout tone="caution" message={`Stopped, with ${savedText(saved)}.`} />
      )}
      {error && (
        <Callout message={causeOf(error)}>
          {saved > 0 && <Text>{savedText(saved)} before that.</Text>}
        </Callout>
      )}
      {repeated !== null && <Text>{repeated}</Text>}
      {plan !== null && <Text muted={beyondPlan === 0}>{plan}</Text>}
      {toSave.length > 0 && (
        <Button
          kind="filled"
          label={saveLabel(toSave.length)}
          disabled={!onSave}
          onPress={() => onSave?.()}
        />
      )}
      {beyondPlan > 0 && (
        <Button kind={toSave.length > 0 ? 'outline' : 'filled'} label="See Premium" onPress={openPaywall} />
      )}
      {isAllSaved &&
        (repeats.length === 1 ? (
          <Button label="Open the result" onPress={() => router.navigate(`/result/${repeats[0]!.savedId}`)} />
        ) : (
          <Button label="Open History" onPress={openRanking} />
        ))}
    </Column>
  );
}
