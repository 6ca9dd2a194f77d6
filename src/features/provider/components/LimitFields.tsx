import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { useDraft } from '@/components/ui/useDraft';
import { readUsed } from '@/services/provider/gateway/savedGateway';
import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';

import { allowanceText, LIMIT_LABELS, type EachLimit } from '../planLimits';

export type LimitsDraft = ReturnType<typeof useDraft<EachLimit>>;

const USUAL = ['perDay', 'perMinute', 'perSecond'] as const;
const RARER = ['perHour', 'perMonth', 'dayStartsAt'] as const;

export function LimitFields({ limits }: { limits: LimitsDraft }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (!isUnfolded && RARER.some((name) => limits.typed[name] !== '')) setIsUnfolded(true);
  return (
    <>
      {[...USUAL, ...(isUnfolded ? RARER : [])].map((name) => (
        <Field
          key={name}
          {...limits.field(name)}
          label={LIMIT_LABELS[name]}
          {...(name === 'dayStartsAt'
            ? { placeholder: '00:00', keyboardType: 'numbers-and-punctuation' }
            : { placeholder: 'No limit', inputMode: 'numeric' })}
        />
      ))}
      {!isUnfolded && <Button label="Hourly and monthly limits" onPress={() => setIsUnfolded(true)} />}
    </>
  );
}

type AllowanceProps = { baseUrl: string; limits: LimitsDraft; scanCost: number };

/** What the typed limits allow, and how much of it is left today. */
export function Allowance({ baseUrl, limits, scanCost }: AllowanceProps) {
  const dayStartsAt = limits.values?.dayStartsAt;
  const used = useStored(['providerUsed', baseUrl, dayStartsAt], () =>
    readUsed(baseUrl, { dayStartsAt }, services.now),
  );
  return <Text>{allowanceText(limits.values ?? {}, scanCost, used.data)}</Text>;
}
