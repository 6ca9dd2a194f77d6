import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ProviderAddress } from '@/services/provider/gateway/fetchReply';
import type { JobOptions } from '@/services/provider/gateway/job';
import { openTrialHost } from '@/services/provider/gateway/savedGateway';
import { draftProvider, noAttempts } from '@/services/provider/set-up/draftProvider';
import type { Examples } from '@/services/provider/set-up/readExamples';
import { services } from '@/services/wiring';

/** Sends examples and finds their figures. While the screen is open, no reply is asked for twice. */
export function useDrafting() {
  const [attempts] = useState(noAttempts);
  const [progress, setProgress] = useState('');

  async function draftFrom(examples: Examples, address: ProviderAddress, job: JobOptions) {
    Keyboard.dismiss();
    const name = new URL(examples.origin).host;
    const onProgress = (answered: number, total: number) =>
      setProgress(
        answered < total ? `Asking ${name}: ${answered + 1} of ${total}…` : 'Looking for the figures…',
      );
    onProgress(0, examples.requests.length + Number(examples.search !== undefined));
    const host = await openTrialHost(address, examples.key, services.now);
    return draftProvider(examples, { now: services.now(), attempts, host, job, onProgress });
  }
  return { draftFrom, progress };
}
