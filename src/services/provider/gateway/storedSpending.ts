import { isFlag, isNumber, isText, listOf, orNull, shaped } from '@/utils/shape';
import { localDay } from '@/utils/time';

import { logFailure } from '../../failureLog';
import { readPreference, writePreference } from '../../preferences';
import { nothingSpent, type Sent, type Spending, type Tally, type Used } from './RequestCount';

const HOSTS_KEPT = 8;

/** As version 1.1.0 stored it: one local day's count. */
type DaySpending = { day: string; today: number; automaticToday: number };

const isUsed = shaped<Used>({ all: isNumber, automatic: isNumber });
const tallies = listOf(
  shaped<Tally>({
    all: isNumber,
    automatic: isNumber,
    at: isNumber,
    carried: (used) => !used || isUsed(used),
  }),
);
const isSpending = shaped<Spending>({
  perHour: tallies,
  perDay: tallies,
  perMonth: tallies,
  recent: listOf(shaped<Sent>({ at: isNumber, cost: isNumber, automatic: isFlag })),
  rateLimitedAt: orNull(isNumber),
});
const isDaySpending = shaped<DaySpending>({ day: isText, today: isNumber, automaticToday: isNumber });

function spendingFrom(stored: unknown, now: Date): Spending {
  if (isSpending(stored)) return stored;
  if (!isDaySpending(stored) || stored.day !== localDay(now)) return nothingSpent();
  const tally = { all: stored.today, automatic: stored.automaticToday, at: now.getTime() };
  return { ...nothingSpent(), perDay: [tally], perMonth: [{ ...tally }] };
}

/** Each host's spending. A count that cannot be read or written must not cost the user a scan. */
export async function openStoredSpending() {
  let hosts: Record<string, unknown> = await readPreference('providerSpending')
    .then((text) => ({ ...JSON.parse(text ?? '{}') }))
    .catch(() => ({}));
  return {
    read: (origin: string, now: Date) => spendingFrom(hosts[origin], now),
    write(origin: string, spending: Spending): void {
      const others = Object.entries(hosts).filter(([other]) => other !== origin);
      hosts = Object.fromEntries([...others, [origin, spending]].slice(-HOSTS_KEPT));
      writePreference('providerSpending', JSON.stringify(hosts)).catch(logFailure);
    },
  };
}
