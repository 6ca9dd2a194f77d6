import { countText } from '@/utils/numberText';
import { localDay, MINUTE_MS } from '@/utils/time';

import { MarketDataError } from '../../market-data/failures';
import type { ProviderProfile } from '../profile/profileSchema';

const SECOND_MS = 1000;
// The provider counts a request when it arrives, which is later than it leaves; more so on a new connection.
const TRAVEL_MS = { warm: 100, cold: SECOND_MS };
const WARM_FOR_MS = 10 * SECOND_MS;
const REMEMBERED_MS = 2 * MINUTE_MS;

export type Limits = NonNullable<ProviderProfile['limits']>;

type Sent = { at: number; automatic: boolean };

/** What has been spent with one provider. Times are Unix milliseconds, and `day` is the local date. */
export type Spending = {
  day: string;
  today: number;
  automaticToday: number;
  recent: Sent[];
  rateLimitedAt: number | null;
};

/** What a plan's limits still allow. */
export class Allowance {
  limits: Limits = {};
  private spending: Spending;
  private repliedAt = -Infinity;
  private readonly now: () => Date;

  constructor(now: () => Date, saved?: Spending) {
    this.now = now;
    this.spending = saved ?? { day: '', today: 0, automaticToday: 0, recent: [], rateLimitedAt: null };
  }

  /** The spending that still counts. */
  current(): Spending {
    const [day, time] = [localDay(this.now()), this.now().getTime()];
    // After the clock is set back, times in the future would hold requests up until it caught up.
    const recent = this.spending.recent.filter(
      ({ at }) => at > time - REMEMBERED_MS && at <= time + SECOND_MS,
    );
    const newDay = day === this.spending.day ? {} : { day, today: 0, automaticToday: 0 };
    this.spending = { ...this.spending, ...newDay, recent };
    return this.spending;
  }

  /** Why that many requests must not be sent at all. Waiting would not help, or not soon. */
  refusal(automatic: boolean, requests = 1): MarketDataError | null {
    const { today, automaticToday, rateLimitedAt } = this.current();
    const { perDay = Infinity } = this.limits;
    const refuse = (message?: string) => new MarketDataError('rateLimit', message);
    if (today >= perDay)
      return refuse(`Your provider plan’s ${countText(perDay, 'request')} for today are used`);
    if (today + requests > perDay)
      return refuse(`Your provider plan has too few requests left today (${perDay - today} of ${perDay})`);
    if (!automatic) return null;
    if (automaticToday + requests > perDay / 2)
      return refuse(
        'Price checks and search have used their half of today’s requests; the rest is kept for scans',
      );
    const sinceRateLimit = this.now().getTime() - (rateLimitedAt ?? -Infinity);
    return sinceRateLimit >= 0 && sinceRateLimit < MINUTE_MS ? refuse() : null;
  }

  /** How long until a request may be sent; 0 for now. */
  waitMs(automatic: boolean): number {
    const { recent } = this.current();
    const { perSecond = Infinity, perMinute = Infinity } = this.limits;
    const freeAt = (sent: Sent[], most: number, spanMs: number) =>
      sent.length < most ? 0 : sent.map(({ at }) => at).sort((a, b) => b - a)[most - 1]! + spanMs;
    const times = [freeAt(recent, perSecond, SECOND_MS), freeAt(recent, perMinute, MINUTE_MS)];
    if (automatic) {
      const own = recent.filter((sent) => sent.automatic);
      // Half of one request a minute is one every two minutes.
      times.push(
        perMinute > 1 ? freeAt(own, Math.floor(perMinute / 2), MINUTE_MS) : freeAt(own, 1, 2 * MINUTE_MS),
      );
    }
    return Math.max(0, Math.max(...times) - this.now().getTime());
  }

  /** Counts a request as it leaves. Call the result when it is over. */
  spend(automatic: boolean): () => void {
    const spending = this.current();
    const time = this.now().getTime();
    const sent = { at: time + TRAVEL_MS[time - this.repliedAt < WARM_FOR_MS ? 'warm' : 'cold'], automatic };
    spending.recent.push(sent);
    spending.today += 1;
    spending.automaticToday += Number(automatic);
    return () => {
      this.repliedAt = this.now().getTime();
      sent.at = Math.min(sent.at, this.repliedAt);
    };
  }

  noteRateLimit(): void {
    this.spending.rateLimitedAt = this.now().getTime();
  }
}

export function scansADay({ perDay = Infinity }: Limits, requestsAScan: number): number {
  return Math.floor(perDay / requestsAScan);
}

/** The least time that `requests` take on an unused plan. */
export function forcedMs({ perSecond = Infinity, perMinute = Infinity }: Limits, requests: number): number {
  const turns = (most: number) => Math.max(0, Math.ceil(requests / most) - 1);
  return Math.max(turns(perSecond) * SECOND_MS, turns(perMinute) * MINUTE_MS);
}
