import * as fc from 'fast-check';

import { recordQuote } from '@/features/prices/recordQuote';
import { marksOf } from '@/features/saved-scans/changeMarks';
import { saveScans } from '@/features/saved-scans/saveScans';
import { clearHistory, deleteScan, readTickerHistory } from '@/features/saved-scans/scanHistory';
import { readNewestOf } from '@/features/saved-scans/scanStore';
import { countHiddenByHalal, readMatchingTickers } from '@/features/saved-scans/stockLists';
import { readScan } from '@/features/saved-scans/wholeScans';
import { selectAll } from '@/services/database/database';
import { DAY_MS, HOUR_MS } from '@/utils/time';

import { clock } from '../support/clock';
import { MIDDLING, SPARSE } from '../support/loopbackProvider';
import { givenHolding, givenScan, scanOf } from '../support/records';
import { PLAIN_VIEW } from '../support/views';

const PAGE = { limit: 50, offset: 0 };
const INDEBTED = { debt: 900 };
const listed = (choices) => readMatchingTickers({ ...PLAIN_VIEW, seesHalal: true, ...choices });

async function marks(ticker = 'ACME') {
  const scan = (await readNewestOf([ticker]))[ticker];
  return Object.values(marksOf(scan, clock.now())).flatMap((mark) =>
    mark ? [[mark.label, mark.detail].filter(Boolean).join(', ')] : [],
  );
}

test('a mark outlasts unchanged scans, with its day, and lapses after 7 days', async () => {
  await givenScan('ACME', MIDDLING);
  await givenScan('ACME');
  for (const wait of [HOUR_MS, 6 * DAY_MS]) {
    clock.pass(wait);
    await givenScan('ACME');
    expect(await marks()).toEqual([
      'Hold→Strong Buy, 10 Mar',
      'Newly Undervalued, 10 Mar',
      'Halal: compliant',
    ]);
    expect(await listed({ changedOnly: true })).toEqual(['ACME']);
  }
  clock.pass(DAY_MS - HOUR_MS);
  expect(await marks()).toEqual(['Strong Buy', 'Undervalued', 'Halal: compliant']);
  expect(await listed({ changedOnly: true })).toEqual([]);
});

test('each verdict shows its own latest change', async () => {
  for (const figures of [MIDDLING, {}, MIDDLING, { ...MIDDLING, ...INDEBTED }]) {
    await givenScan('ACME', figures);
    clock.pass(DAY_MS);
  }
  expect(await marks()).toEqual([
    'Strong Buy→Hold, 12 Mar',
    'No longer Undervalued, 12 Mar',
    'Halal: now non-compliant, 13 Mar',
  ]);
});

test('insufficient data shows no rating mark, and Result passes over it as the row does', async () => {
  await givenScan('ACME');
  const rated = await givenScan('ACME', MIDDLING);
  await givenScan('ACME', SPARSE);
  expect(await marks()).toEqual(['Hold · insufficient data', 'Halal: compliant']);
  const newest = await givenScan('ACME');
  expect((await marks())[0]).toBe('Hold→Strong Buy, 10 Mar');
  expect((await readScan(newest.id)).previous).toEqual(rated);
});

test('property: after any saves and deletions, lists hold what saving only the kept scans gives', async () => {
  const figures = fc.constantFrom({}, MIDDLING, SPARSE, INDEBTED, { ...SPARSE, ...INDEBTED }, { debt: null });
  const step = fc.record({ ticker: fc.constantFrom('A', 'B'), figures, isDeleted: fc.boolean() });
  const withoutSeqs = (rows) => rows.map(({ seq, newestSeq, ...row }) => row);
  const lists = async () => [
    withoutSeqs(Object.values(await readNewestOf(['A', 'B']))),
    withoutSeqs(await readTickerHistory('A', PAGE)),
    withoutSeqs(await selectAll('SELECT * FROM stocks')),
    await listed({ changedOnly: true }),
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 10 }), fc.boolean(), async (steps, newestFirst) => {
      const scans = steps.map(({ ticker, figures }) => (clock.pass(HOUR_MS), scanOf(ticker, figures)));
      const deleted = scans.filter((_, i) => steps[i].isDeleted);
      await clearHistory();
      await saveScans(scans, true);
      for (const { id } of newestFirst ? deleted.reverse() : deleted) await deleteScan(id);
      const afterDeleting = await lists();

      const marked = Object.values(await readNewestOf(['A', 'B'])).filter(
        ({ changes }) => Object.keys(changes).length > 0,
      );
      expect((await listed({ changedOnly: true })).sort()).toEqual(marked.map(({ ticker }) => ticker).sort());

      await clearHistory();
      await saveScans(
        scans.filter((scan) => !deleted.includes(scan)),
        true,
      );
      expect(await lists()).toEqual(afterDeleting);
    }),
    { numRuns: 60 },
  );
});

describe('Re-check', () => {
  // Debt is 24% of market value at 100, and so 30% at 80.
  const NEAR_THE_LIMIT = { debt: 480 };
  const priced = (price, currency = 'USD') => {
    clock.pass(HOUR_MS);
    return recordQuote('ACME', Promise.resolve({ price, currency, quotedAt: null }));
  };
  const chip = async () => (await marks()).at(-1);

  beforeEach(async () => {
    await givenHolding();
    await givenScan('ACME', NEAR_THE_LIMIT);
  });

  test('a price at the edge hides the stock from Halal only until it is re-scanned', async () => {
    await priced(80.01);
    expect([await chip(), await listed({ halalOnly: true })]).toEqual(['Halal: compliant', ['ACME']]);
    await priced(80);
    await priced(90);
    expect([await chip(), await listed({ halalOnly: true })]).toEqual(['Halal: Re-check', []]);
    expect(await countHiddenByHalal({ ...PLAIN_VIEW, seesHalal: true }, ['ACME'])).toBe(1);
    const { id } = await givenScan('ACME', NEAR_THE_LIMIT);
    expect([await chip(), (await readScan(id)).needsRecheck]).toEqual(['Halal: compliant', false]);
  });

  test('it returns when the scan that cleared it is deleted', async () => {
    await priced(75);
    await deleteScan((await givenScan('ACME', { price: 75 })).id);
    expect(await chip()).toBe('Halal: Re-check');
  });

  test('a price in another currency, or from before the scan, calls for none', async () => {
    await priced(70, 'EUR');
    expect(await chip()).toBe('Halal: compliant');
    await priced(70);
    clock.pass(DAY_MS);
    await givenScan('ACME', NEAR_THE_LIMIT);
    expect(await chip()).toBe('Halal: compliant');
  });
});
