import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { nameInSentence, REQUIRED_FIGURES } from '@/features/figures/figureNames';
import type { FieldName } from '@/services/provider/set-up/findings/types';
import { causeOf } from '@/utils/explainedError';

type Props = {
  /** The questions that are still open. They stand in the way before anything else. */
  open: FieldName[];
  obstacle: string | null;
  error: unknown;
  onSkip: (field: FieldName) => void;
  onSave: () => void;
};

/** Saves a reviewed provider, or says what stands in the way. */
export function SaveButton({ open, obstacle, error, onSkip, onSave }: Props) {
  const [tries, setTries] = useState(0);
  const skippable = open.filter((field) => !REQUIRED_FIGURES.includes(field));
  const message =
    open.length > 0
      ? `First answer or skip the questions at the top: ${open.map(nameInSentence).join(', ')}.`
      : obstacle;
  const submit = () => {
    setTries(tries + 1);
    if (!message) onSave();
  };
  return (
    <>
      <Button kind="filled" label="Save provider" onPress={submit} />
      {tries > 0 && message && (
        <Callout key={tries} tone="caution" message={message}>
          {skippable.length > 0 && <Button label="Skip them" onPress={() => skippable.forEach(onSkip)} />}
        </Callout>
      )}
      {error ? <Callout message={causeOf(error)} /> : null}
    </>
  );
}
