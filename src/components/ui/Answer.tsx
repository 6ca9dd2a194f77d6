import { useEffect, type PropsWithChildren } from 'react';

import { announce } from './announce';
import { useReveal } from './FeedbackArea';
import { Column } from './Layout';

type Props = PropsWithChildren<{ cue?: unknown; spoken?: string }>;

/** What a button produced. It comes into view, and `spoken` is announced, when it appears and for each new `cue`. */
export function Answer({ cue, spoken, children }: Props) {
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [cue, spoken]);
  return (
    <Column ref={useReveal(cue)} gap="md">
      {children}
    </Column>
  );
}
