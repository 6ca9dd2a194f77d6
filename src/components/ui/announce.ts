import { AccessibilityInfo } from 'react-native';

const waiting = new Set<string>();

/**
 * Tells a phone's screen reader; a browser's reads `role="alert"` by itself.
 * Messages of one render are joined, since each announcement cuts off the one before.
 */
export function announce(message: string): void {
  if (waiting.size === 0) {
    void Promise.resolve().then(() => {
      AccessibilityInfo.announceForAccessibility([...waiting].join('\n'));
      waiting.clear();
    });
  }
  waiting.add(message);
}
