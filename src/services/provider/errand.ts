/** Who is served first. From `alerts` on, the work is automatic: it may use only half of the plan. */
export const PURPOSES = ['user', 'list', 'alerts', 'portfolio', 'search'] as const;

export type Purpose = (typeof PURPOSES)[number];

/** Why requests are sent, and how they are called off. */
export type Errand = {
  purpose?: Purpose;
  /** Cancels them, waiting or in flight. */
  signal?: AbortSignal;
  /** Cancels only those still waiting, since the others are already paid for. */
  dropWaiting?: AbortSignal;
  /** Told how long the plan's limits hold a request back, and 0 when it is sent. */
  onWait?: (ms: number) => void;
  /** Shared by requests that are of no use without each other. The queue counts it down. */
  batch?: { unsent: number };
};

export function isAutomatic(purpose: Purpose): boolean {
  return PURPOSES.indexOf(purpose) >= PURPOSES.indexOf('alerts');
}

export function anySignal(...signals: (AbortSignal | undefined)[]): AbortSignal {
  return AbortSignal.any(signals.filter((signal) => signal !== undefined));
}
