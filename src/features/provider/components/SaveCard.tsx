import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { Limits } from '@/services/provider/gateway/allowance';
import { saveSetup } from '@/services/provider/gateway/providerSetup';
import type { ChosenFields } from '@/services/provider/set-up/answers';
import { assembleProfile, requestsUsed } from '@/services/provider/set-up/assembleProfile';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import type { FieldName } from '@/services/provider/set-up/findings/types';
import { useAction } from '@/services/queries/useAction';
import { causeOf, ExplainedError } from '@/utils/explainedError';

import { nameInSentence, REQUIRED_FIGURES } from '../figureNames';
import { allowanceText, LIMIT_LABELS } from '../planLimits';
import type { GuidedSetup } from '../useGuidedSetup';
import { useProviderSetup } from '../useProviderSetup';

type Props = {
  draft: ProviderDraft;
  chosen: ChosenFields;
  open: FieldName[];
  limits: GuidedSetup['limits'];
  hasQuote: boolean;
  onSkip: (field: FieldName) => void;
  onSaved: () => void;
};

export function SaveCard({ draft, chosen, open, limits, hasQuote, onSkip, onSaved }: Props) {
  const { status } = useProviderSetup();
  const [tries, setTries] = useState(0);
  const save = useAction({
    meta: { shownInline: true },
    mutationFn: async (allowed: Limits) => {
      const profile = assembleProfile(
        draft,
        chosen,
        Object.values(allowed).some(Boolean) ? allowed : undefined,
      );
      const problems = await saveSetup(JSON.stringify(profile, null, 2), draft.examples.key);
      if (problems) throw new ExplainedError(problems.profile ?? problems.key);
    },
    onSuccess: onSaved,
  });

  const requests = requestsUsed(draft, chosen).length;
  const skippable = open.filter((field) => !REQUIRED_FIGURES.includes(field));
  const obstacle =
    open.length > 0
      ? `First answer or skip the questions at the top: ${open.map(nameInSentence).join(', ')}.`
      : !hasQuote &&
        'A provider needs a share price and its currency. Pick them under “The figures”, or add the address of a quote.';
  const submit = () => {
    setTries(tries + 1);
    const allowed = limits.submit();
    if (allowed && !obstacle) save.run(allowed);
  };

  return (
    <Card title="Your plan’s limits">
      <Text muted>Optional. They are on the provider’s pricing page, and the app stays within them.</Text>
      {(Object.keys(LIMIT_LABELS) as (keyof typeof LIMIT_LABELS)[]).map((limit) => (
        <Field
          key={limit}
          {...limits.field(limit)}
          label={LIMIT_LABELS[limit]}
          placeholder="No limit"
          inputMode="numeric"
        />
      ))}
      {requests > 0 && <Text>{allowanceText(limits.values ?? {}, requests)}</Text>}
      {status && <Text muted>Saving replaces {status.name}.</Text>}
      <Button kind="filled" label="Save provider" onPress={submit} />
      {tries > 0 && obstacle && (
        <Callout key={tries} tone="caution" message={obstacle}>
          {skippable.length > 0 && <Button label="Skip them" onPress={() => skippable.forEach(onSkip)} />}
        </Callout>
      )}
      {save.error && <Callout message={causeOf(save.error)} />}
    </Card>
  );
}
