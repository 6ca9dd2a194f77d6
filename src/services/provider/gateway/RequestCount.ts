import { MINUTE_MS } from '@/utils/time';

import { PERIODS, spanOf, type Limits, type Period } from './limits';

export const SECOND_MS = 1000;
// The provider counts a request when it arrives, which is later than it leaves; more so on a new connection.
const TRAVEL_MS = { warm: 100, cold: SECOND_MS };
const WARM_FOR_MS = 10 * SECOND_MS;
const REMEMBERED_MS = 2 * MINUTE_MS;
// Earlier periods, a day of hours among them, are kept for when the clock is set back.
const TALLIES_KEPT = 32;

export type Used = { all: number; automatic: number };
export type Sent = { at: number; cost: number; automatic: boolean };

/** One hour, day or month. `at` is its last request, and `carried` what an earlier period has been charged of it. */
export type Tally = Used & { at: number; carried?: Used };

/** What has been sent to one host. Times are Unix milliseconds. */
export type Spending = Record<Period, Tally[]> & { recent: Sent[]; rateLimitedAt: number | null };

export function nothingSpent(): Spending {
  return { perMonth: [], perDay: [], perHour: [], recent: [], rateLimitedAt: null };
}

function add(to: Used, { all, automatic }: Used, times = 1): void {
  to.all += all * times;
  to.automatic += automatic * times;
}

/** The count of one host's requests, each weighed by its cost. */
export class RequestCount {
  readonly spending: Spending;
  readonly now: () => number;
  private repliedAt = -Infinity;

  constructor(now: () => Date, spending = nothingSpent()) {
    this.now = () => now().getTime();
    this.spending = spending;
  }

  used(period: Period, limits: Limits): Used {
    const { start, end } = spanOf(period, this.now(), limits);
    // What stands in the future was sent before the clock was set back, so it counts now too.
    for (const later of this.spending[period].filter(({ at }) => at >= end)) {
      if (later.all === later.carried?.all) continue;
      const present = this.presentTally(period, limits);
      add(present, later);
      if (later.carried) add(present, later.carried, -1);
      later.carried = { all: later.all, automatic: later.automatic };
    }
    const used = { all: 0, automatic: 0 };
    for (const tally of this.spending[period]) if (tally.at >= start && tally.at < end) add(used, tally);
    return used;
  }

  /** The last two minutes' requests. */
  recent(): Sent[] {
    const now = this.now();
    this.spending.recent = this.spending.recent.filter(({ at }) => at > now - REMEMBERED_MS);
    // After the clock is set back, times in the future would hold requests up until it caught up.
    for (const sent of this.spending.recent) if (sent.at > now + SECOND_MS) sent.at = now;
    return this.spending.recent;
  }

  /** Counts a request as it leaves. Call the result when it is over; one that found no connection is given back. */
  spend(cost: number, automatic: boolean, limits: Limits): (wasReached: boolean) => void {
    const now = this.now();
    const amount = { all: cost, automatic: automatic ? cost : 0 };
    const tallies = PERIODS.map((period) => this.presentTally(period, limits));
    for (const tally of tallies) {
      add(tally, amount);
      tally.at = now;
    }
    const sent = {
      at: now + TRAVEL_MS[now - this.repliedAt < WARM_FOR_MS ? 'warm' : 'cold'],
      cost,
      automatic,
    };
    if (limits.perSecond || limits.perMinute) this.recent().push(sent);

    return (wasReached) => {
      if (wasReached) {
        this.repliedAt = this.now();
        sent.at = Math.min(sent.at, this.repliedAt);
      } else {
        tallies.forEach((tally) => add(tally, amount, -1));
        this.spending.recent = this.spending.recent.filter((other) => other !== sent);
      }
    };
  }

  noteRateLimit(): void {
    this.spending.rateLimitedAt = this.now();
  }

  wasJustRateLimited(): boolean {
    const since = this.now() - (this.spending.rateLimitedAt ?? -Infinity);
    return since >= 0 && since < MINUTE_MS;
  }

  private presentTally(period: Period, limits: Limits): Tally {
    const { start, end } = spanOf(period, this.now(), limits);
    const tallies = this.spending[period];
    const tally = tallies.find(({ at }) => at >= start && at < end) ?? {
      at: this.now(),
      all: 0,
      automatic: 0,
    };
    this.spending[period] = [...tallies.filter((other) => other !== tally), tally].slice(-TALLIES_KEPT);
    return tally;
  }
}
