/** Who is served first. A list can take an hour on a small plan, which an alert cannot wait for. */
export const PURPOSES = ['user', 'alerts', 'list', 'portfolio', 'search'] as const;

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

/** Automatic work may use only half of the plan. */
export function isAutomatic(purpose: Purpose): boolean {
  return purpose !== 'user' && purpose !== 'list';
}

/** Shorter waits are the ordinary pace of a per-second limit, and not worth a message. */
export const isLongWait = (ms: number) => ms > 2000;

export function anySignal(...signals: (AbortSignal | undefined)[]): AbortSignal {
  return AbortSignal.any(signals.filter((signal) => signal !== undefined));
}
