import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Choices';
import { Field, Labelled } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useDraft } from '@/components/ui/useDraft';
import { jumpText } from '@/features/alert-triggers/priceAlert';
import { useAction } from '@/services/queries/useAction';

import { readSplit, type Split } from '../split';
import { recordSplit, type Position } from '../splitStore';
import { changesOf } from '../splitText';

export function SplitForm({ ticker, position }: { ticker: string; position: Position }) {
  const { jump } = position;
  const draft = useDraft<Split>({ newShares: '', oldShares: '1' }, (typed) => readSplit(typed, jump));
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const changes = changesOf(position, draft.values);
  const ids = changes.filter(({ id, isLikely }) => ticks[id] ?? isLikely).map(({ id }) => id);
  const recording = useAction({
    mutationFn: (split: Split) => recordSplit(ticker, split, ids),
    onSuccess: () => showToast('Split recorded', 'action'),
  });
  // The form goes at once, so that no later tap can record the same split twice.
  if (recording.isSuccess) return <Leave />;

  const record = () => {
    const split = draft.submit();
    if (split && ids.length > 0) recording.run(split);
  };
  return (
    <Card title={ticker}>
      {jump && <Text>{jumpText(jump.jumpedFrom, jump.jumpedTo, jump.currency)}</Text>}
      <Text muted>
        A 4-for-1 split gives 4 new shares for 1 old. A 1-for-10 reverse split gives 1 for 10.
      </Text>
      <Field label="New shares" inputMode="decimal" {...draft.field('newShares')} />
      <Field label="For old shares" inputMode="decimal" {...draft.field('oldShares')} />
      <Labelled
        label="What changes"
        hint="Leave out whatever is already in the new shares."
        problem={draft.submitted && ids.length === 0 ? 'Choose at least one.' : undefined}
        submits={draft.submits}
      >
        {changes.map(({ id, before, after }) => {
          const checked = ids.includes(id);
          return (
            <Column key={id} gap="xxs">
              <Chip label={before} checked={checked} onPress={() => setTicks({ ...ticks, [id]: !checked })} />
              {after && <Text variant="small">{checked ? after : 'Stays as it is'}</Text>}
            </Column>
          );
        })}
      </Labelled>
      <Button kind="filled" label="Record the split" onPress={record} />
    </Card>
  );
}

function Leave() {
  useEffect(goBack, []);
  return null;
}
