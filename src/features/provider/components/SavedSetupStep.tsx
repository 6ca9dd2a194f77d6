import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useDraft } from '@/components/ui/useDraft';
import { KeyPrompt } from '@/features/provider-key/components/KeyPrompt';
import { costsOf } from '@/services/provider/gateway/budget';
import type { Limits } from '@/services/provider/gateway/limits';
import { useAction } from '@/services/queries/useAction';
import { ExplainedError } from '@/utils/explainedError';

import { useCorrection } from '../correction/useCorrection';
import { limitsToSave, readLimits, tooSmallText, typedLimits } from '../planLimits';
import { saveProfile } from '../saveProfile';
import type { SetupStatus } from '../useProviderSetup';
import { CorrectionStep } from './CorrectionStep';
import { Allowance, LimitFields } from './LimitFields';
import { SavedAddresses } from './SavedAddresses';

type Props = { status: NonNullable<SetupStatus>; summary: string; onReplace: () => void };

/** The saved provider, with each part open to correction on its own. */
export function SavedSetupStep({ status, summary, onReplace }: Props) {
  const { profile } = status;
  const correction = useCorrection(profile);
  const limits = useDraft(typedLimits(profile.limits), readLimits);
  const scanCost = costsOf(profile).scan;
  const save = useAction({
    mutationFn: async (allowed: Limits) => {
      const tooSmall = tooSmallText(allowed, scanCost);
      if (tooSmall) throw new ExplainedError(`${tooSmall} Drop an address first.`);
      await saveProfile({ ...profile, limits: limitsToSave(allowed) });
    },
    onSuccess: () => showToast('Limits saved', 'positive'),
  });
  const { ask, dialog } = useConfirm();
  const areLimitsUnsaved =
    JSON.stringify(typedLimits(profile.limits)) !== JSON.stringify(typedLimits(limits.values ?? undefined));
  useDiscardGuard(areLimitsUnsaved || correction.hasAddress || correction.draft !== null, ask);

  if (correction.draft) {
    return (
      <>
        <CorrectionStep saved={profile} draft={correction.draft} correction={correction} />
        {dialog}
      </>
    );
  }
  return (
    <Screen title="Your provider" subtitle={summary}>
      {status.key === 'missing' && (
        <Card title="Enter your key" stripe="caution">
          <KeyPrompt host={status.host} />
        </Card>
      )}
      <Card title="Your plan’s limits">
        <Text muted>Changing them sends no request.</Text>
        <LimitFields limits={limits} />
        <Allowance baseUrl={profile.baseUrl} limits={limits} scanCost={scanCost} />
        <Button
          kind="filled"
          label="Save limits"
          onPress={() => {
            const allowed = limits.submit();
            if (allowed) save.run(allowed);
          }}
        />
      </Card>
      <SavedAddresses profile={profile} correction={correction} />
      <LinkRow
        title="Profile and key"
        detail="Replace the key, or test, share or remove the profile."
        onPress={() => router.navigate('/settings/provider')}
      />
      <Button label="Set up another provider" onPress={onReplace} />
      {dialog}
    </Screen>
  );
}
