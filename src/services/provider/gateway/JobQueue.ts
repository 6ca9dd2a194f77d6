import { failureKindOf, MarketDataError, worstOf } from '../../market-data/failures';
import { PURPOSES, type JobOptions } from './job';
import { isAutomatic, paceWaitMs, refusalOf, shareWaitMs, type Demand, type Plan } from './planRules';
import type { RequestCount, Used } from './RequestCount';
import { NoConnectionError } from './transport';

// Timers stand still while a phone sleeps, and an early reply shortens a wait, so the clock is read again.
const LOOK_AGAIN_MS = 250;

export type QueuedRequest = { cost: number; send: (signal: AbortSignal) => Promise<void> };

export type Job = Pick<JobOptions, 'signal' | 'stop' | 'onWait'> &
  Omit<Demand, 'cost'> & {
    plan: Plan;
    /** Asked until the job begins, since another job's reply may make some needless. Null while that reply is awaited. */
    requests: () => QueuedRequest[] | null;
  };

type Entry = {
  job: Job;
  /** Set when the job begins, and from then on reserved for it. */
  unsent?: QueuedRequest[];
  inFlight: Set<QueuedRequest>;
  flight: AbortController;
  failures: unknown[];
  leave: () => void;
};

const costOf = (requests: Iterable<QueuedRequest>) => [...requests].reduce((sum, { cost }) => sum + cost, 0);
const rankOf = ({ job }: Entry) => PURPOSES.indexOf(job.purpose);

/** One host's jobs. Each begins only when the plan can pay for all of it, and its requests go at the plan's pace. */
export class JobQueue {
  readonly count: RequestCount;
  private readonly ended: AbortSignal;
  private readonly onSpent: () => void;
  private readonly entries = new Set<Entry>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(count: RequestCount, ended = new AbortController().signal, onSpent?: () => void) {
    this.count = count;
    this.ended = ended;
    // An ended queue's count may have been deleted, or taken over by the next.
    this.onSpent = () => ended.aborted || onSpent?.();
    ended.addEventListener('abort', () => this.entries.forEach((entry) => this.cancel(entry)), {
      once: true,
    });
  }

  /** Settles when none of the job's requests is left in flight, with the failure that matters most. */
  run(job: Job): Promise<void> {
    return new Promise((resolve, reject) => {
      const signals = [job.signal, job.stop];
      if ([this.ended, ...signals].some((one) => one?.aborted))
        return reject(new MarketDataError('cancelled'));
      const onAbort = () => {
        if (job.signal?.aborted || !entry.unsent) this.cancel(entry);
        this.regulateIn(0);
      };
      const leave = () => {
        signals.forEach((one) => one?.removeEventListener('abort', onAbort));
        this.entries.delete(entry);
        if (entry.flight.signal.aborted) reject(new MarketDataError('cancelled'));
        else if (entry.failures.length > 0) reject(worstOf(entry.failures));
        else resolve();
      };
      const entry: Entry = { job, inFlight: new Set(), flight: new AbortController(), failures: [], leave };
      signals.forEach((one) => one?.addEventListener('abort', onAbort));
      this.entries.add(entry);
      this.regulate();
    });
  }

  private cancel(entry: Entry): void {
    entry.flight.abort();
    entry.leave();
  }

  /** A job that has failed sends no more. */
  private fail(entry: Entry, failure: unknown): void {
    entry.failures.push(failure);
    entry.unsent?.splice(0);
    if (entry.inFlight.size === 0) entry.leave();
  }

  private total(of: (entry: Entry) => number): Used {
    const total = { all: 0, automatic: 0 };
    for (const entry of this.entries) {
      total.all += of(entry);
      if (isAutomatic(entry.job.purpose)) total.automatic += of(entry);
    }
    return total;
  }

  /** A job's requests, if it may begin. Otherwise it is refused, or left until a reply under way decides the matter. */
  private admit(entry: Entry): QueuedRequest[] | null {
    const { job } = entry;
    const requests = job.requests();
    if (requests?.length === 0) entry.leave();
    if (!requests?.length) return null;
    const refusalWith = (besides: Used) =>
      refusalOf({ ...job, cost: costOf(requests) }, job.plan, this.count, besides);
    const refusal = refusalWith(this.total(({ unsent = [] }) => costOf(unsent)));
    if (!refusal) return requests;
    // Requests in flight are given back if they find no connection.
    const givenBack = this.total(({ inFlight }) => -costOf(inFlight));
    if (givenBack.all === 0 || refusalWith(givenBack)) this.fail(entry, refusal);
    return null;
  }

  private async send(entry: Entry, request: QueuedRequest): Promise<void> {
    const { purpose, plan } = entry.job;
    const finish = this.count.spend(request.cost, isAutomatic(purpose), plan.limits);
    entry.inFlight.add(request);
    this.onSpent();
    try {
      await request.send(entry.flight.signal);
      finish(true);
    } catch (error) {
      const wasReached = !(error instanceof NoConnectionError);
      finish(wasReached);
      const isRateLimit = failureKindOf(error) === 'rateLimit';
      if (isRateLimit) this.count.noteRateLimit();
      if (isRateLimit || !wasReached) this.onSpent();
      this.fail(entry, error);
    }
    entry.inFlight.delete(request);
    if (entry.inFlight.size === 0 && entry.unsent?.length === 0) entry.leave();
    // Not at once: the caller must first have its chance to stop the jobs behind one that failed.
    this.regulateIn(0);
  }

  private regulateIn(ms: number): void {
    clearTimeout(this.timer);
    if (this.entries.size > 0) this.timer = setTimeout(() => this.regulate(), ms);
  }

  private regulate(): void {
    const waits = new Map<Job, number>();
    // No job passes one that waits for the pace, though any may pass automatic work that waits for its share.
    let aheadMs = 0;
    for (const entry of [...this.entries].sort((a, b) => rankOf(a) - rankOf(b))) {
      const { job } = entry;
      const requests = entry.unsent ?? this.admit(entry) ?? [];
      const isShared = !entry.unsent && requests.length > 0 && isAutomatic(job.purpose);
      const shareMs = isShared ? shareWaitMs(costOf(requests), job.plan, this.count) : 0;
      for (let [next] = requests; next; [next] = requests) {
        if (shareMs === 0) aheadMs ||= paceWaitMs(next.cost, job.plan, this.count);
        waits.set(job, Math.max(shareMs, aheadMs));
        if (shareMs > 0 || aheadMs > 0) break;
        entry.unsent = requests;
        requests.shift();
        void this.send(entry, next);
      }
    }
    const pauses = [...waits.values()].filter((ms) => ms > 0);
    if (pauses.length > 0) this.regulateIn(Math.min(LOOK_AGAIN_MS, ...pauses));
    waits.forEach((ms, job) => job.onWait?.(ms));
  }
}
