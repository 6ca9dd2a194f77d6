import { ExplainedError } from '@/utils/explainedError';

const MESSAGES = {
  offline: 'Part of the app could not be loaded. Check your connection and try again.',
  replaced: 'Part of the app is no longer on this site, which happens after an update. Reload to carry on.',
};

export class LateCodeError extends ExplainedError {
  readonly reason: keyof typeof MESSAGES;

  constructor(reason: keyof typeof MESSAGES, cause: unknown) {
    super(MESSAGES[reason], { cause });
    this.reason = reason;
  }
}

export function lateCodeFaultOf(error: unknown): LateCodeError['reason'] | null {
  return error instanceof LateCodeError ? error.reason : null;
}
