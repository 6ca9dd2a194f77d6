import type { Quote } from '../../market-data/types';

/** Who is served first. A round can take an hour on a small plan, which an alert cannot wait for. */
export const PURPOSES = ['user', 'alerts', 'round', 'portfolio', 'search'] as const;

export type Purpose = (typeof PURPOSES)[number];

/** Why a scan, a quote or a search is asked for, and how it is called off. */
export type JobOptions = {
  purpose?: Purpose;
  /** Cancels the job, waiting or in flight. */
  signal?: AbortSignal;
  /** Cancels it only if it has sent nothing yet. One that has begun is paid for, and finishes. */
  stop?: AbortSignal;
  /** Told how long the plan's pace holds the job back, and 0 when a request is sent. */
  onWait?: (ms: number) => void;
  /** Given the quote's own outcome, even if the rest of a scan fails. Not called for a quote that is reused. */
  onQuote?: (reply: Promise<Quote>) => void;
  /** How many quotes an alert check takes. The job is refused if it would not leave that many. */
  keepForAlerts?: number;
};

/** Shorter waits are the ordinary pace of a per-second limit, and not worth a message. */
export const isLongWait = (ms: number) => ms > 2000;
