import { useEffect, useRef, useState } from 'react';

import { isLongWait, type JobOptions } from '@/services/provider/gateway/job';
import { useAction } from '@/services/queries/useAction';

export type ProviderCall = { isPending: boolean; isWaiting: boolean; error: unknown; cancel: () => void };

/** Asks the provider on the user's word, once at a time. Cancelling or leaving stops the requests and drops the answer. */
export function useProviderCall<Input, Result>(
  call: (input: Input, job: JobOptions) => Promise<Result>,
  onAnswer?: (result: Result, input: Input) => void,
) {
  const current = useRef<AbortController | null>(null);
  const [isWaiting, setIsWaiting] = useState(false);
  const { run, reset, data, error, isPending } = useAction({
    meta: { shownInline: true },
    mutationFn: (input: Input) => {
      current.current = new AbortController();
      setIsWaiting(false);
      return call(input, { signal: current.current.signal, onWait: (ms) => setIsWaiting(isLongWait(ms)) });
    },
    onSuccess: (result, input) => {
      if (!current.current?.signal.aborted) onAnswer?.(result, input);
    },
  });
  useEffect(() => () => current.current?.abort(), []);

  const cancel = () => {
    current.current?.abort();
    reset();
  };
  return { run, cancel, data, error, isPending, isWaiting };
}
