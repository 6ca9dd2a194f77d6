import { Card } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/useConfirm';
import type { Limits } from '@/services/provider/gateway/limits';
import type { ChosenFields } from '@/services/provider/set-up/answers';
import { assembleProfile, requestsUsed } from '@/services/provider/set-up/assembleProfile';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import type { FieldName } from '@/services/provider/set-up/findings/types';
import { useAction } from '@/services/queries/useAction';

import { limitsToSave, tooSmallText } from '../planLimits';
import { saveProfile } from '../saveProfile';
import type { GuidedSetup } from '../useGuidedSetup';
import { useProviderSetup } from '../useProviderSetup';
import { Allowance, LimitFields } from './LimitFields';
import { SaveButton } from './SaveButton';

const NO_QUOTE =
  'A provider needs a share price and its currency. Pick them under “The figures”, or add the address of a quote.';

type Props = {
  setup: GuidedSetup;
  draft: ProviderDraft;
  chosen: ChosenFields;
  open: FieldName[];
  hasQuote: boolean;
  onSaved: () => void;
};

export function SaveCard({ setup, draft, chosen, open, hasQuote, onSaved }: Props) {
  const { limits, isRemembered, answer } = setup;
  const { status } = useProviderSetup();
  const { ask, dialog } = useConfirm();
  const save = useAction({
    meta: { shownInline: true },
    mutationFn: (allowed: Limits) =>
      saveProfile(assembleProfile(draft, chosen, limitsToSave(allowed)), draft.examples.key, isRemembered),
    onSuccess: onSaved,
  });

  const scanCost = requestsUsed(draft, chosen).length;
  const tooSmall = tooSmallText(limits.values ?? {}, scanCost);
  const submit = () => {
    const allowed = limits.submit();
    if (!allowed) return;
    if (!status) return save.run(allowed);
    ask({
      title: `Replace ${status.name}?`,
      message: `Its addresses, figures and limits${status.host === setup.host ? '' : ', and your key for it,'} are deleted from this device. Your scans, holdings and alerts stay.`,
      confirmLabel: 'Replace',
      onConfirm: () => save.run(allowed),
    });
  };

  return (
    <Card title="Your plan’s limits">
      <LimitFields limits={limits} />
      {scanCost > 0 && <Allowance baseUrl={draft.examples.origin} limits={limits} scanCost={scanCost} />}
      <SaveButton
        open={open}
        obstacle={hasQuote ? tooSmall && `${tooSmall} Leave some figures out.` : NO_QUOTE}
        error={save.error}
        onSkip={(field) => answer(field, null)}
        onSave={submit}
      />
      {dialog}
    </Card>
  );
}
