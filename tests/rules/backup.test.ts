import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { readAlerts } from '@/features/alerts/alertStore';
import { withLine } from '@/features/backup/backupFormat';
import { finishRestore } from '@/features/backup/finishRestore';
import { makeBackup } from '@/features/backup/makeBackup';
import { checkBackup } from '@/features/backup/readBackup';
import { pickBackup, restoreBackup } from '@/features/backup/restoreBackup';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { freeScansLeft } from '@/features/premium/freeTier';
import { saveScans } from '@/features/saved-scans/saveScans';
import { deleteAllData } from '@/features/settings/deleteAllData';
import { readWatchlist, watchAll } from '@/features/watchlist/watchStore';
import { change, selectAll } from '@/services/database/database';
import { readProfileText, readSetup, saveSetup } from '@/services/provider/gateway/providerSetup';

import { device } from '../support/device';
import { KEY, profileFor, tickersOf } from '../support/loopbackProvider';
import { givenAlert, givenHolding, givenScan, scanOf } from '../support/records';

const profileAt = (host) => JSON.stringify(profileFor(`https://${host}.example.com`));

async function everything() {
  return {
    records: (await selectAll('SELECT record FROM scanRecords ORDER BY seq')).map(({ record }) => record),
    listed: await selectAll('SELECT ticker, id, scanCount, halalStatus FROM newestScans ORDER BY ticker'),
    rechecks: await selectAll('SELECT ticker FROM stocks WHERE needsRecheck'),
    watchlist: (await readWatchlist()).map(({ item }) => item),
    holdings: await readHoldings(),
    alerts: await readAlerts(),
    quotes: await selectAll('SELECT * FROM quotes'),
    profile: await readProfileText(),
  };
}

async function givenData() {
  await saveSetup(profileAt('one'), KEY);
  await saveScans(
    [...tickersOf(120), 'T01'].map((ticker) => scanOf(ticker)),
    true,
  );
  await givenScan('ACME', { companyName: 'Ācme "Wídgets" \u2028 株式会社 🙂' });
  await watchAll(['T02', 'ACME']);
  await givenHolding({ avgCost: '3.502', note: 'Two\nlines' });
  await givenAlert();
  await change("UPDATE stocks SET needsRecheck = TRUE WHERE ticker = 'ACME'");
  await change('UPDATE quotes SET jumpedFrom = 400, jumpedTo = 100, jumpedAt = fetchedAt');
}

async function backedUp() {
  await makeBackup();
  return device.shared.at(-1).text;
}

const restore = async (text) => restoreBackup(await checkBackup(Buffer.from(text)));

/** As if the app itself had written these lines. */
function withChecksum(text) {
  const lines = text.trim().split('\n').slice(0, -1);
  return [...lines, JSON.stringify({ checksum: lines.reduce(withLine, 0) })].join('\n');
}

test('a backup restores the same records on a new device, with no key and no scan used', async () => {
  await givenData();
  const [before, text] = [await everything(), await backedUp()];
  expect(before.quotes).toMatchObject([{ jumpedFrom: 400 }]);
  expect(text).not.toContain(KEY);
  expect(text).toContain('Not financial advice');
  await deleteAllData();
  await restore(text);
  expect(await everything()).toEqual(before);
  expect([(await readSetup()).key, await freeScansLeft('2027-03-10')]).toEqual([null, 5]);
});

test('it replaces what is there, and survives Windows line ends and a BOM', async () => {
  await givenData();
  const [before, text] = [await everything(), await backedUp()];
  await givenScan('KIWI');
  await watchAll(['KIWI']);
  await givenHolding({ ticker: 'KIWI' });
  await restore(`\uFEFF${text.replaceAll('\n', '\r\n')}`);
  expect(await everything()).toEqual(before);
  expect([(await readSetup()).key, await freeScansLeft('2027-03-10')]).toEqual([KEY, 3]);
});

test('a key for another host is forgotten', async () => {
  await saveSetup(profileAt('one'), KEY);
  const text = await backedUp();
  await saveSetup(profileAt('two'), 'another-key');
  await restore(text);
  expect([await readProfileText(), device.keychain.has('providerKey')]).toEqual([profileAt('one'), false]);
});

test('a key that an earlier release stored in a scan or a profile stays out', async () => {
  await saveSetup(profileAt('one'), KEY);
  await givenScan('ACME', { companyName: `Unknown for key ${KEY}` });
  device.preferences.set('providerProfile', profileAt('one').replace('{symbol}', `{symbol}?token=${KEY}`));
  expect(await makeBackup()).toMatchObject({ counts: { scans: 1, profile: 0 }, isProfileLeftOut: true });
  expect(device.shared[0].text).not.toContain(KEY);
});

test('a damaged record is counted and left out, so that the rest can be restored', async () => {
  await givenScan('ACME');
  await givenScan('KIWI');
  await givenHolding({ shares: 'many' });
  await change("UPDATE scanRecords SET record = '{' WHERE seq = 1");
  expect(await makeBackup()).toMatchObject({ counts: { scans: 1, holdings: 0 }, damaged: 2 });
  await restore(device.shared[0].text);
  expect((await everything()).listed).toMatchObject([{ ticker: 'KIWI' }]);
});

test.each([
  ['cut short', (text) => text.slice(0, text.length / 2), /cut short/],
  ['edited', (text) => text.replace('"shares":"10"', '"shares":"90"'), /has been edited/],
  ['less a line', (text) => text.replace(/.*"watchItems".*\n/, ''), /has been edited/],
  ['joined to another', (text) => text + text, /has been edited/],
  ['newer', (text) => text.replace('"version":1', '"version":2'), /newer version/],
  ['an export', () => '{"notice":"…","history":[]}', /not a backup/],
  ['empty', () => '', /not a backup/],
  ['of the wrong shape', (text) => withChecksum(text.replace('"ABOVE"', '"SIDEWAYS"')), /damaged/],
])('a file that is %s changes nothing', async (_, spoil, message) => {
  await givenData();
  const text = await backedUp();
  await givenScan('KIWI');
  const before = await everything();
  await expect(restore(spoil(text))).rejects.toThrow(message);
  expect(await everything()).toEqual(before);
});

test('an oversized file is refused', async () => {
  device.documentToPick = { name: 'huge.txt', content: Buffer.alloc(250e6 + 1) };
  await expect(pickBackup()).rejects.toThrow('limit of 250 MB');
});

test('a restore that fails part-way changes nothing', async () => {
  await givenData();
  const text = await backedUp();
  await saveSetup(profileAt('two'), KEY);
  await givenScan('KIWI');
  const before = await everything();
  device.broken.sql = [/INSERT INTO alerts/, 'database or disk is full'];
  await expect(restore(text)).rejects.toThrow('storage is full');
  await finishRestore();
  expect(await everything()).toEqual(before);
});

test('a restore that ends just after its records gains its profile at the next launch', async () => {
  await givenData();
  const text = await backedUp();
  await deleteAllData();
  device.broken.sql = [/SELECT profile/, 'killed'];
  await expect(restore(text)).rejects.toThrow();
  device.broken.sql = undefined;
  await finishRestore();
  expect(await readProfileText()).toBe(profileAt('one'));
});

test('property: no change of one character is taken', async () => {
  await givenScan('ACME');
  await givenHolding();
  const text = (await backedUp()).trim();
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), fc.constantFrom('', '7', 'x', '"', '\n"'), async (at, put) => {
      fc.pre(put !== text[at]);
      const edited = text.slice(0, at) + put + text.slice(at + 1);
      await expect(checkBackup(Buffer.from(edited))).rejects.toThrow('Nothing was changed');
    }),
  );
});

test('a version 1 backup restores whole', async () => {
  const text = readFileSync('tests/fixtures/backup-v1.txt', 'utf8');
  const lines = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const saved = (kind) => lines.flatMap((line) => line[kind] ?? []);
  await restore(text);
  const { records, rechecks, watchlist, holdings, alerts, quotes, profile } = await everything();
  expect(rechecks).toEqual([{ ticker: 'KIWI' }]);
  expect(records.map((record) => JSON.parse(record))).toEqual(saved('scans'));
  expect({ watchlist, holdings, quotes, profile }).toMatchObject({
    watchlist: saved('watchItems'),
    holdings: saved('holdings').sort((a, b) => a.ticker.localeCompare(b.ticker)),
    quotes: saved('quotes'),
    profile: saved('profile')[0],
  });
  expect(alerts.map(({ id }) => id).sort()).toEqual(
    saved('alerts')
      .map(({ id }) => id)
      .sort(),
  );
});
