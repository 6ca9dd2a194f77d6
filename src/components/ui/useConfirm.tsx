import { useState } from 'react';

import { useLateCode } from '@/services/queries/useLateCode';

import type { Question } from './ConfirmSheet';
import { Loaded } from './Loaded';

/** Asks before something is lost. Render `dialog` anywhere on the screen. */
export function useConfirm() {
  const [question, setQuestion] = useState<Question | null>(null);
  const code = useLateCode('confirm', loadSheet, question !== null);
  const dialog = question && !code.isPending && (
    <Loaded query={code}>
      {({ ConfirmSheet }) => <ConfirmSheet question={question} onClose={() => setQuestion(null)} />}
    </Loaded>
  );
  return { ask: (asked: Question) => setQuestion(asked), dialog };
}

function loadSheet() {
  return import('./ConfirmSheet');
}
