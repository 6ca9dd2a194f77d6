import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';

import type { GuidedSetup } from '../useGuidedSetup';
import { CallStatus } from './CallStatus';

export function AnotherAddress({ setup, ticker }: { setup: GuidedSetup; ticker: string }) {
  const { typed, finding } = setup;
  const [address, setAddress] = useState('');
  const add = () => {
    if (address.trim() !== '') finding.run({ ...typed, ticker, addresses: `${typed.addresses}\n${address}` });
  };
  return (
    <>
      <Field
        label="Another address"
        hint="Only the new address is sent. One for symbol search lets you find stocks by name."
        keyboardType="ascii-capable"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={add}
      />
      <Button label="Add address" disabled={address.trim() === ''} onPress={add} />
      <CallStatus call={finding} progress={setup.progress} />
    </>
  );
}
