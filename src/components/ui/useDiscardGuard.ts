import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { Question } from './ConfirmSheet';

/** Asks before a screen with unsaved typing is closed. */
export function useDiscardGuard(unsaved: boolean, ask: (question: Question) => void): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) =>
    ask({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
