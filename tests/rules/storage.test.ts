import { readdirSync, readFileSync } from 'node:fs';

import { openDatabaseAsync } from 'expo-sqlite';

import { readAlerts } from '@/features/alerts/alertStore';
import { readScansAfter } from '@/features/saved-scans/wholeScans';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { freeScansLeft } from '@/features/premium/freeTier';
import { readPriceFailures } from '@/features/prices/priceChecks';
import { runScan } from '@/features/scan/runScan';
import { readWatchlist } from '@/features/watchlist/watchStore';
import { eraseDatabase, selectAll, selectFirst } from '@/services/database/database';
import { MIGRATIONS } from '@/services/database/migrations';

import { device } from '../support/device';
import { rowCount } from '../support/records';

const FILE = 'stock-rating.db';
const fixture = (name) => new Uint8Array(readFileSync(`tests/fixtures/${name}`));
const scan = () => runScan('ALDER.DEMO', false);

test('there is a fixture for every database version', () => {
  expect(readdirSync('tests/fixtures').filter((name) => name.endsWith('.db'))).toEqual(
    MIGRATIONS.map((_, i) => `database-v${i + 1}.db`),
  );
});

test.each(MIGRATIONS.map((_, i) => i + 1))(
  'a version %i database opens whole, and takes new scans',
  async (version) => {
    device.databases.set(FILE, fixture(`database-v${version}.db`));
    const saved = JSON.parse(readFileSync(`tests/fixtures/database-v${version}.json`, 'utf8'));
    expect({
      scans: (await readScansAfter(0, 100)).map((row) => row.scan),
      watchlist: (await readWatchlist()).map(({ item }) => item),
      holdings: await readHoldings(),
      alerts: await readAlerts(),
      priceFailures: await readPriceFailures(),
    }).toMatchObject(saved);
    expect(await selectAll('SELECT id, analystTarget, upsidePct FROM scans ORDER BY seq')).toEqual(
      saved.scans.map(({ id, analystTarget, upsidePct }) => ({ id, analystTarget, upsidePct })),
    );
    expect((await scan()).kind).toBe('saved');
  },
);

test.each(['{"ticker":', '{"upsidePct":"high"}'])(
  'a record damaged to %s does not stop the migration',
  async (record) => {
    device.databases.set(FILE, fixture('database-v1.db'));
    const file = await openDatabaseAsync(FILE);
    await file.runAsync('UPDATE scanRecords SET record = ? WHERE seq = 1', [record]);
    const [first, ...rest] = await selectAll('SELECT upsidePct FROM scans ORDER BY seq');
    expect([first.upsidePct, rest.some(({ upsidePct }) => upsidePct !== null)]).toEqual([null, true]);
  },
);

test('a database from a newer version is refused and left as it is', async () => {
  const bytes = fixture('database-v1.db');
  // SQLite keeps user_version at offset 60 of the file's header.
  new DataView(bytes.buffer).setUint32(60, 99);
  device.databases.set(FILE, bytes);
  await expect(scan()).rejects.toThrow(/newer version.*left as it is/);
  expect(device.databases.get(FILE).export()).toEqual(bytes);
});

test('a damaged database is reported and kept, until the user deletes all data', async () => {
  const bytes = fixture('database-v1.db').fill(7, 0, 5000);
  device.databases.set(FILE, bytes);
  await expect(readWatchlist()).rejects.toThrow(/damaged.*left as it is/);
  await expect(scan()).rejects.toThrow(/damaged/);
  await eraseDatabase();
  expect(await readWatchlist()).toEqual([]);
});

test('a migration that stops part-way leaves nothing behind, and runs again', async () => {
  device.broken.sql = [/COMMIT/, 'disk I/O error'];
  await expect(readWatchlist()).rejects.toThrow(/storage could not be used/);
  expect(device.databases.get(FILE).exec('SELECT name FROM sqlite_master')).toEqual([]);
  device.broken.sql = null;
  expect(await selectFirst('PRAGMA user_version')).toEqual({ user_version: MIGRATIONS.length });
});

test.each([/INTO scans /, /INTO scanRecords/, /COMMIT/])(
  'a scan that stops at %p is neither saved nor counted',
  async (step) => {
    await scan();
    device.broken.sql = [step, 'disk I/O error'];
    await expect(scan()).rejects.toThrow(/nothing was changed/);
    expect([
      await rowCount('scans'),
      await rowCount('scanRecords'),
      await freeScansLeft('2027-03-10'),
    ]).toEqual([1, 1, 4]);
  },
);

test('a full disk is named, and earlier scans stay', async () => {
  await scan();
  await selectFirst('PRAGMA max_page_count = 1');
  const outcomes = await Promise.allSettled([scan(), scan(), scan(), scan()]);
  const saved = outcomes.filter(({ status }) => status === 'fulfilled').length;
  expect(outcomes.at(-1).reason.message).toMatch(/storage is full/);
  expect([await rowCount('scanRecords'), await freeScansLeft('2027-03-10')]).toEqual([1 + saved, 4 - saved]);
});
