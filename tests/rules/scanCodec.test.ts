import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { ratingSteps } from '@/features/rating/ratingSteps';
import { summaryOf } from '@/features/rating/whyText';
import { decodeScan, encodeScan, scanEntity } from '@/features/saved-scans/scanCodec';
import { buildScan } from '@/features/saved-scans/scanRecord';
import { readScan, readScansAfter } from '@/features/saved-scans/wholeScans';
import { change } from '@/services/database/database';

import { anyFigures } from '../support/arbitraries';
import { STRONG } from '../support/loopbackProvider';
import { givenScan, scanOf } from '../support/records';

const fixture = (name) => JSON.parse(readFileSync(`tests/fixtures/${name}`, 'utf8'));
const RECORDS = {
  1: fixture('database-v1.json').scans,
  2: fixture('scan-records-v2.json'),
  3: fixture('scan-records-v3.json'),
};
const NOT_RECORDED = { statementsAt: null, entered: null };
const decoded = (record) => decodeScan(JSON.stringify(record));

test('a version 1 record keeps every value, sentence and verdict, and gains the new lines', () => {
  for (const record of RECORDS[1]) {
    const scan = decoded(record);
    expect(scanEntity(scan)).toEqual({ ...record, ...NOT_RECORDED, factorsSetAside: [], rulesVersion: 1 });
    expect(scan.sentences.peRatio).toMatch(/P\/E/);
    expect(scan.sentences.momentum).toBe(record.explanation.at(-1));
    expect(summaryOf(scan)).toMatch(/^(Lifted|Held back|There is insufficient data)/);
    expect(Object.values(ratingSteps(scan)).some(Boolean)).toBe(!record.insufficientData);
  }
});

test('a version 2 record is read by key, and keeps all that it held', () => {
  for (const record of RECORDS[2]) {
    const reordered = {
      ...record,
      sentences: Object.fromEntries(Object.entries(record.sentences).reverse()),
    };
    expect(decoded(reordered).explanation).toEqual(
      [record.preface ?? [], Object.values(record.sentences)].flat(),
    );
    expect(JSON.parse(encodeScan(decoded(record)))).toEqual({
      ...record,
      ...NOT_RECORDED,
      version: 3,
      rulesVersion: 2,
    });
  }
});

test('a version 3 record is written back the same', () => {
  for (const record of RECORDS[3]) expect(JSON.parse(encodeScan(decoded(record)))).toEqual(record);
});

test('entered figures are kept as they were given, even those that the rules set aside', () => {
  const figures = { ...STRONG, roePct: 12_000, impureIncome: 0 };
  const origin = { id: '1', ticker: 'ACME', scannedAt: '2027-03-10T09:00:00.000Z', source: 'Typed in' };
  const scan = decodeScan(encodeScan(buildScan({ ...origin, isEntered: true }, figures)));
  expect(scan).toMatchObject({
    rulesVersion: 3,
    roePct: null,
    halal: { status: 'COMPLIANT', impureIncomeRatio: 0 },
  });
  expect(scan.entered).toEqual(figures);
  expect(buildScan(origin, figures).entered).toBeNull();
});

test('property: any scan reads back as it was saved', () => {
  fc.assert(
    fc.property(anyFigures, (figures) => {
      const scan = JSON.parse(JSON.stringify(scanOf('ACME', figures)));
      expect(decodeScan(encodeScan(scan))).toEqual(scan);
    }),
  );
});

test.each(['', 'null', '7', '[]', '{"ticker":"ACME"}', '{"version":2', '\u0000'])(
  '%p is damaged',
  (record) => {
    expect(decodeScan(record)).toBeNull();
  },
);

test.each([1, 2, 3])('a version %d record that loses or garbles any part is damaged', (version) => {
  const [record] = RECORDS[version];
  const damage = (part, key) => [undefined, [{}]].map((value) => ({ ...part, [key]: value }));
  const inside = (name) =>
    Object.keys(record[name]).flatMap((key) =>
      damage(record[name], key).map((part) => ({ ...record, [name]: part })),
    );
  const keys = Object.keys(record).filter((key) => key !== 'advanced');
  const records = [
    ...keys.flatMap((key) => damage(record, key)),
    ...inside('halal'),
    ...inside('factorScores'),
    ...[
      { version: 4 },
      { price: 0 },
      { scannedAt: 'soon' },
      { rating: 'toString' },
      { insufficientData: true },
    ].map((fault) => ({ ...record, ...fault })),
  ];
  expect(records.filter(decoded)).toEqual([]);
});

test('garbled entered figures never reach the form', () => {
  const record = RECORDS[3].find(({ entered }) => entered);
  for (const fault of [{ price: 0 }, { peRatio: 'low' }, { industry: 7 }, { quotedAt: 'soon' }])
    expect(decoded({ ...record, entered: { ...record.entered, ...fault } })).toBeNull();
});

test('an absent advanced metric is only missing', () => {
  const [record] = RECORDS[1];
  const advanced = { ...record.advanced, beta: undefined };
  expect(decoded({ ...record, advanced }).advanced).toEqual({ ...record.advanced, beta: null });
  expect(decoded({ ...record, advanced: { beta: 'high' } })).toBeNull();
});

test('a damaged record costs that record only', async () => {
  const [first, , second, third] = [
    await givenScan('ACME'),
    await givenScan('OTHER'),
    await givenScan('ACME'),
    await givenScan('ACME'),
  ];
  await givenScan('OTHER');
  await change("UPDATE scanRecords SET record = '{' WHERE seq = 3");
  expect(await readScan(first.id)).toMatchObject({
    ticker: 'ACME',
    scan: first,
    previous: null,
    newerId: third.id,
  });
  expect(await readScan(second.id)).toMatchObject({ ticker: 'ACME', scan: null });
  expect(await readScan(third.id)).toMatchObject({
    ticker: 'ACME',
    scan: third,
    previous: null,
    newerId: null,
  });
  expect((await readScansAfter(0, 9)).map(({ scan }) => scan?.ticker)).toEqual([
    'ACME',
    'OTHER',
    undefined,
    'ACME',
    'OTHER',
  ]);
});
