import { openDatabaseAsync } from 'expo-sqlite';

import { insertScans } from '@/features/saved-scans/saveScans';
import { decodeScan, encodeScan } from '@/features/saved-scans/scanCodec';
import { deleteAllScans, readTickerHistory } from '@/features/saved-scans/scanHistory';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import { readMatchingTickers } from '@/features/saved-scans/stockLists';
import { selectAll, transaction } from '@/services/database/database';
import { MIGRATIONS } from '@/services/database/migrations';
import { DAY_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { MIDDLING, SPARSE } from '../support/loopbackProvider';
import { scanOf } from '../support/records';
import { PLAIN_VIEW } from '../support/views';

const COLUMNS =
  'id ticker companyName scannedAt quotedAt price currency score rating insufficientData undervalued analystTarget upsidePct'.split(
    ' ',
  );
const compliant = () => readMatchingTickers({ ...PLAIN_VIEW, seesHalal: true, halalOnly: true });

/** A scan as 1.1.0 saved it. `labels` replace those that its verdicts were reached on. */
function olderScan(ticker, figures, labels) {
  const { rulesVersion, statementsAt, entered, ...stored } = JSON.parse(encodeScan(scanOf(ticker, figures)));
  return { ...stored, ...labels, version: 2 };
}

async function givenVersion2(scans, recordOf = JSON.stringify) {
  const file = await openDatabaseAsync('stock-rating.db');
  await file.execAsync(`${MIGRATIONS[0]}; ${MIGRATIONS[1]}; PRAGMA user_version = 2`);
  for (const scan of scans) {
    await file.runAsync(`INSERT INTO scans (halalStatus, ${COLUMNS}) VALUES (?, ${COLUMNS.map(() => '?')})`, [
      scan.halal.status,
      ...COLUMNS.map((column) => scan[column]),
    ]);
    await file.runAsync('INSERT INTO scanRecords (seq, record) VALUES (last_insert_rowid(), ?)', [
      recordOf(scan),
    ]);
  }
}

const SHIPYARD = { industry: 'Shipbuilding' };

test('an older pass on a label now refused is listed as doubtful, with no mark and its record untouched', async () => {
  const scans = [olderScan('SHIP', {}, SHIPYARD), olderScan('CHIP'), olderScan('SHIP', {}, SHIPYARD)];
  await givenVersion2(scans);
  expect(await compliant()).toEqual(['CHIP']);
  expect((await readNewestOf(['SHIP'])).SHIP).toMatchObject({ halalStatus: 'DOUBTFUL', halalAbove: null });
  expect((await readTickerHistory('SHIP', { limit: 5, offset: 0 })).map(({ changes }) => changes)).toEqual([
    {},
    {},
  ]);
  expect(await selectAll('SELECT record FROM scanRecords')).toEqual(
    scans.map((scan) => ({ record: JSON.stringify(scan) })),
  );
});

test('a pass whose record is damaged is unknown', async () => {
  await givenVersion2([olderScan('CHIP')], () => '{"ticker":');
  expect((await readNewestOf(['CHIP'])).CHIP.halalStatus).toBe('UNKNOWN');
});

test('upgrading gives the lists what restoring the same records does', async () => {
  const quotedAt = new Date(clock.now().getTime() - 11 * DAY_MS).toISOString();
  const scans = [
    ...[{}, MIDDLING, SPARSE, { debt: 900 }, { quotedAt }].map((figures) => olderScan('A', figures)),
    ...[201, 200, 25, 24].map((analystTarget) => olderScan('B', { analystTarget, low52: null })),
    olderScan('B', {}, SHIPYARD),
  ];
  const lists = async () => {
    await compliant();
    const rows = await Promise.all(
      ['scans', 'stocks', 'verdictChanges'].map((table) => selectAll(`SELECT * FROM ${table}`)),
    );
    return rows
      .flat()
      .map(({ seq, newestSeq, halalAbove, ...row }) => ({ ...row, halalAbove: halalAbove?.toFixed(9) }));
  };
  await givenVersion2(scans);
  const upgraded = await lists();
  await transaction(async (sql) => {
    await deleteAllScans(sql);
    await insertScans(
      sql,
      scans.map((scan) => JSON.stringify(scan)).map((record) => ({ scan: decodeScan(record), record })),
    );
  });
  expect(await lists()).toEqual(upgraded);
  expect(new Set(upgraded.map(({ doubt }) => doubt))).toEqual(
    new Set([null, undefined, 'insufficient', 'oldQuote', 'target']),
  );
});
