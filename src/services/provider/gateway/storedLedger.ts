import { logFailure } from '../../failureLog';
import { readPreference, writePreference } from '../../preferences';
import type { Spending } from './allowance';
import type { Ledger } from './providerLine';

type Accounts = Record<string, Spending>;

let accounts: Accounts = {};

const isSpending = (saved: Spending | undefined) =>
  [saved?.today, saved?.automaticToday].every(Number.isInteger) &&
  Array.isArray(saved?.recent) &&
  saved.recent.every((sent) => typeof sent?.at === 'number');

/** Today's spending by host. A count that cannot be read or written must not cost the user a scan. */
export const storedLedger: Ledger = {
  async read(origin) {
    accounts = await readPreference('providerSpending')
      .then((text): Accounts => ({ ...JSON.parse(text ?? '{}') }))
      .catch(() => ({}));
    return isSpending(accounts[origin]) ? accounts[origin] : undefined;
  },
  write(origin, spending) {
    const others = Object.entries(accounts).filter(([, other]) => other?.day === spending.day);
    accounts = { ...Object.fromEntries(others), [origin]: spending };
    writePreference('providerSpending', JSON.stringify(accounts)).catch(logFailure);
  },
};
