import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Button, GlyphButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { palette, space } from '@/constants/theme';
import { costsOf, nameInSentence, REQUIRED_FIGURES } from '@/features/figures/figureNames';
import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import { useAction } from '@/services/queries/useAction';
import { capitalised, wordList } from '@/utils/words';
import { fieldsReading, withoutRequest } from '../correction/correctProfile';

import type { Correction } from '../correction/useCorrection';
import { saveProfile } from '../saveProfile';
import { CallStatus } from './CallStatus';

function AddressRow({ path, gives, children }: PropsWithChildren<{ path: string; gives: string }>) {
  return (
    <Inline style={styles.row}>
      <Column gap="xxs" grow>
        <Text variant="strong">{path}</Text>
        <Text variant="small" muted>
          {gives}
        </Text>
      </Column>
      {children}
    </Inline>
  );
}

export function SavedAddresses({
  profile,
  correction,
}: {
  profile: ProviderProfile;
  correction: Correction;
}) {
  const { ask, dialog } = useConfirm();
  const drop = useAction({
    mutationFn: (without: ProviderProfile) => saveProfile(without),
    onSuccess: () => showToast('Address dropped', 'action'),
  });
  const askToDrop = (loss: string, without: ProviderProfile) =>
    ask({
      title: 'Drop this address?',
      message: loss,
      confirmLabel: 'Drop',
      onConfirm: () => drop.run(without),
    });

  const row = ([name, { path }]: [string, { path: string }]) => {
    const fields = fieldsReading(profile, name);
    const names = wordList(fields.map(nameInSentence));
    const without = withoutRequest(profile, name);
    const lost = fields.filter((field) => !(field in without.fields));
    const loss =
      lost.length > 0
        ? [`Scans will lack the ${wordList(lost.map(nameInSentence))}.`, ...costsOf(lost)].join(' ')
        : 'No figure needs it.';
    return (
      <AddressRow key={name} path={path} gives={fields.length > 0 ? capitalised(names) : 'No figure'}>
        <GlyphButton
          icon="edit"
          label={`Change the figures of ${name}`}
          onPress={() => correction.lookInto(name)}
        />
        {!fields.some((field) => REQUIRED_FIGURES.includes(field)) && (
          <GlyphButton
            icon="delete"
            tone="negative"
            label={`Drop ${name}`}
            onPress={() => askToDrop(loss, without)}
          />
        )}
      </AddressRow>
    );
  };

  return (
    <Card title="Addresses and figures">
      <Field
        {...correction.field('ticker')}
        label="Example ticker"
        hint="To change a figure or add an address, that one address is sent for this stock."
      />
      <Column gap="xs">
        {Object.entries(profile.requests).map(row)}
        {profile.search && (
          <AddressRow path={profile.search.path} gives="Search by name">
            <GlyphButton
              icon="delete"
              tone="negative"
              label="Drop the search"
              onPress={() =>
                askToDrop('Stocks can then be found only by their ticker.', { ...profile, search: undefined })
              }
            />
          </AddressRow>
        )}
      </Column>
      <Field
        {...correction.field('addresses')}
        label="Another address"
        hint="An example from your provider’s reference, as it is."
        keyboardType="ascii-capable"
        onSubmitEditing={correction.add}
      />
      <Button label="Add address" disabled={!correction.hasAddress} onPress={correction.add} />
      <CallStatus call={correction.finding} progress={correction.progress} />
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { borderTopColor: palette.border, borderTopWidth: 1, paddingVertical: space.sm },
});
