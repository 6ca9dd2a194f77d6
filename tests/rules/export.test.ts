import { marked } from 'marked';
import { parse } from 'papaparse';

import { runExport } from '@/features/export/runExport';
import { recordQuote } from '@/features/prices/recordQuote';
import { refreshPriceNow } from '@/features/rounds/refreshPrices';
import { clearHistory, deleteScan } from '@/features/saved-scans/scanHistory';
import { viewFromLink } from '@/features/saved-scans/viewLink';
import { watch } from '@/features/watchlist/watchStore';
import { change } from '@/services/database/database';

import { device } from '../support/device';
import { givenEnteredScan } from '../support/enteredScan';
import { SPARSE } from '../support/loopbackProvider';
import { givenHolding, givenScan } from '../support/records';

const NOTE = 'Long, "term"\nhold | <b>maybe</b> *not* [x](y) www.example.com a\\|b &amp;';
const ENTITIES = { '&quot;': '"', '&#39;': "'", '&lt;': '<', '&gt;': '>', '&amp;': '&' };
const VERDICT = 'companyName scannedAt rating score insufficientData undervalued price currency';
const HEADINGS = {
  watchlist: `ticker addedAt ${VERDICT} halalStatus sample analystTarget upsidePct
    lastPrice lastPriceCurrency lastPricedAt source asOf`,
  history: `ticker ${VERDICT} analystTarget revenueGrowthPct revenueGrowthScore profitMarginPct profitMarginScore
    peRatio peRatioScore roePct roeScore upsidePct upsideScore momentum6mPct momentumScore factorsReported
    beta eps low52 high52 dividendYieldPct halalStatus debtRatio cashInterestRatio impureIncomeRatio
    sector industry cautions quotedAt source asOf`,
  portfolio: `ticker shares avgCost currency boughtOn price priceCurrency pricedAt value gain gainPct note sample
    companyName scannedAt rating score insufficientData undervalued halalStatus source asOf mayHaveSplit`,
};

async function exported(dataSet, format) {
  await runExport(dataSet, format, () => undefined);
  return device.shared.at(-1).text;
}

const quote = (ticker, price) =>
  recordQuote(ticker, Promise.resolve({ price, currency: 'USD', quotedAt: null }));

// Each table is read back by a parser that the app does not use to write it.
const TABLES = {
  csv: (text) => parse(text, { header: true, skipEmptyLines: true }).data,
  md(text) {
    const [{ header, rows }] = marked.lexer(text);
    const plain = ({ tokens }) => {
      const html = marked.Parser.parseInline(tokens).replaceAll('<br>', '\n');
      expect(html).not.toContain('<');
      return html.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);
    };
    return rows.map((row) => Object.fromEntries(row.map((cell, i) => [header[i].text, plain(cell)])));
  },
};

let scans;
let holdings;
beforeEach(async () => {
  scans = [
    await givenScan('MUV2.DE', { companyName: 'Münchener Rück', analystTarget: 80 }),
    await givenScan('THIN', { ...SPARSE, price: 1e-7 }),
  ];
  holdings = [
    await givenHolding({ ticker: 'KILN.DEMO', avgCost: '3.502', note: NOTE }),
    await givenHolding({ ticker: 'MUV2.DE', avgCost: '12050' }),
  ];
  await refreshPriceNow('KILN.DEMO');
  for (const ticker of ['MUV2.DE', 'KILN.DEMO']) await watch(ticker);
});

describe.each(['csv', 'md'])('%s', (format) => {
  const table = async (dataSet) => TABLES[format](await exported(dataSet, format));

  test('history reads back, with no score where data is insufficient', async () => {
    expect(await table('history')).toMatchObject([
      {
        ticker: 'MUV2.DE',
        companyName: 'Münchener Rück',
        rating: 'Strong Buy',
        score: '67',
        upsidePct: '-20',
        upsideScore: '-2',
        debtRatio: '0.12',
        scannedAt: scans[0].scannedAt,
      },
      { ticker: 'THIN', rating: 'Hold', score: '', insufficientData: 'true', roePct: '', price: '0.0000001' },
    ]);
  });

  test('the watchlist reads back in order, with samples marked', async () => {
    expect(await table('watchlist')).toMatchObject([
      {
        ticker: 'MUV2.DE',
        rating: 'Strong Buy',
        price: '100',
        sample: '',
        analystTarget: '80',
        upsidePct: '-20',
      },
      { ticker: 'KILN.DEMO', rating: '', price: '', sample: 'Sample data', upsidePct: '' },
    ]);
  });

  test('the portfolio reads back in main units, with an awkward note in one cell', async () => {
    expect(await table('portfolio')).toMatchObject([
      {
        ticker: 'KILN.DEMO',
        avgCost: '0.03502',
        value: '275',
        boughtOn: '2024-08-15',
        note: NOTE,
        sample: 'Sample data',
      },
      { ticker: 'MUV2.DE', avgCost: '120.5', gain: '-205', gainPct: '-17.01', note: '' },
    ]);
  });

  test('the watchlist has the last price apart from the scan’s, and the portfolio its verdicts', async () => {
    await quote('MUV2.DE', 104.5);
    expect((await table('watchlist'))[0]).toMatchObject({
      price: '100',
      lastPrice: '104.5',
      lastPriceCurrency: 'USD',
      lastPricedAt: scans[0].scannedAt,
    });
    expect(await table('portfolio')).toMatchObject([
      { companyName: '', rating: '', halalStatus: '' },
      { price: '104.5', companyName: 'Münchener Rück', rating: 'Strong Buy', halalStatus: 'COMPLIANT' },
    ]);
  });
});

const lastRows = async (ticker) => {
  const rows = [];
  for (const dataSet of Object.keys(HEADINGS))
    rows.push(TABLES.csv(await exported(dataSet, 'csv')).findLast((row) => row.ticker === ticker));
  return rows;
};

test('entered figures carry their source and their day into every table', async () => {
  await givenEnteredScan('MUV2.DE', { quotedAt: '2027-03-05T00:00:00.000Z' });
  expect(await lastRows('MUV2.DE')).toMatchObject(Array(3).fill({ source: 'Typed in', asOf: '2027-03-05' }));
});

test('a stock to be re-checked is compliant in no file, and one that may have split has no gain', async () => {
  await quote('MUV2.DE', 25);
  const rows = await lastRows('MUV2.DE');
  expect(rows).toMatchObject(Array(3).fill({ halalStatus: 'RECHECK' }));
  expect(rows[2]).toMatchObject({ price: '25', value: '', gain: '', gainPct: '', mayHaveSplit: 'true' });
  expect(JSON.parse(await exported('history', 'json')).history[0].halalStatusToday).toBe('RECHECK');
});

test('an older pass on a label that is now refused is not exported as compliant', async () => {
  await change(
    "UPDATE scanRecords SET record = json_set(record, '$.rulesVersion', 2, '$.industry', 'Shipbuilding') WHERE seq = 1",
  );
  expect(TABLES.csv(await exported('history', 'csv'))[0].halalStatus).toBe('DOUBTFUL');
  expect(JSON.parse(await exported('history', 'json')).history[0]).toMatchObject({
    halal: { status: 'COMPLIANT' },
    halalStatusToday: 'DOUBTFUL',
  });
});

test('History’s matches are each stock’s newest scan, in the view’s order', async () => {
  await givenScan('LOW', { analystTarget: 150 });
  await givenScan('HIGH', { analystTarget: 140 });
  await givenScan('LOW', { analystTarget: 125 });
  const view = viewFromLink(JSON.stringify({ undervaluedOnly: true, sort: 'upside' }));
  const { fileName } = await runExport('history', 'csv', () => undefined, view);
  expect(fileName).toBe('history-matches-2027-03-10.csv');
  expect(TABLES.csv(device.shared[0].text)).toMatchObject([
    { ticker: 'HIGH', upsidePct: '40' },
    { ticker: 'LOW', upsidePct: '25' },
  ]);
});

test('JSON mirrors the entities under the data set’s name', async () => {
  const json = async (dataSet) => JSON.parse(await exported(dataSet, 'json'))[dataSet];
  expect(await json('history')).toEqual(scans.map(({ sentences, ...entity }) => entity));
  expect(await json('portfolio')).toEqual([
    { ...holdings[0], sample: 'Sample data' },
    { ...holdings[1], sample: null },
  ]);
  expect((await json('watchlist'))[0]).toEqual({
    ticker: 'MUV2.DE',
    addedAt: scans[0].scannedAt,
    sortOrder: 0,
    lastScanId: scans[0].id,
    sample: null,
  });
});

test.each(['watchlist', 'history', 'portfolio'])(
  'every %s file carries the notice in its place',
  async (dataSet) => {
    const csv = await exported(dataSet, 'csv');
    expect(csv).toMatch(/^\uFEFF"ticker",.*,"notice"\r\n/);
    expect(TABLES.csv(csv).map(({ notice }) => notice.slice(0, 20))).toEqual(
      Array(2).fill('Not financial advice'),
    );
    expect(await exported(dataSet, 'md')).toMatch(/\|\n\nNot financial advice.*\n$/);
    expect(JSON.parse(await exported(dataSet, 'json')).notice).toMatch(/^Not financial advice.*not a fatwa/);
  },
);

test.each(['=1+1', '+A1', '-2+3', '@SUM(A1)', '\tx', '\rx', '=A1\nB', '-1\n=A1'])(
  'the name %j does not run in a spreadsheet',
  async (companyName) => {
    await givenScan('RISK', { companyName });
    expect(TABLES.csv(await exported('history', 'csv')).at(-1).companyName).toBe(`'${companyName}`);
  },
);

test.each(Object.keys(HEADINGS))('the %s table has its declared columns, in order', async (dataSet) => {
  const headings = HEADINGS[dataSet].split(/\s+/);
  expect(Object.keys(TABLES.md(await exported(dataSet, 'md'))[0])).toEqual(headings);
  expect(Object.keys(TABLES.csv(await exported(dataSet, 'csv'))[0])).toEqual([...headings, 'notice']);
});

test('each history column holds the figure that it names', async () => {
  const figures = { revenueGrowthPct: -30, profitMarginPct: 12, peRatio: 50, roePct: 3, momentum6mPct: 21 };
  const scan = await givenScan('MIXED', { ...figures, analystTarget: 90 });
  const scores = Object.entries(scan.factorScores).map(([factor, score]) => [`${factor}Score`, score]);
  const stored = { ...scan, ...scan.advanced, ...scan.halal, ...Object.fromEntries(scores) };
  const { rating, halalStatus, cautions, notice, ...cells } = TABLES.csv(await exported('history', 'csv')).at(
    -1,
  );
  for (const [name, cell] of Object.entries(cells))
    expect([name, cell]).toEqual([name, String(stored[name] ?? '')]);
  expect([rating, halalStatus, cautions]).toEqual(['Hold', scan.halal.status, scan.cautions.join(' ')]);
});

test('a record that lacks a metric moves no other cell', async () => {
  await change("UPDATE scanRecords SET record = json_remove(record, '$.advanced.beta') WHERE seq = 1");
  expect(TABLES.csv(await exported('history', 'csv')).at(-1)).toMatchObject({
    ticker: 'THIN',
    beta: '1.37',
    dividendYieldPct: '1.62',
    halalStatus: scans[1].halal.status,
  });
});

test('a deleted scan does not export, and a cleared history makes no file', async () => {
  await deleteScan(scans[0].id);
  for (const format of ['csv', 'md', 'json']) {
    const text = await exported('history', format);
    expect([text.includes('MUV2.DE'), text.includes('THIN')]).toEqual([false, true]);
  }
  await clearHistory();
  expect(await runExport('history', 'csv', () => undefined)).toMatchObject({ exported: 0, damaged: 0 });
  expect(device.shared).toHaveLength(3);
});

describe('a long history', () => {
  beforeEach(async () => {
    for (let i = 0; i < 600; i += 1) await givenScan(`T${i}`);
  });

  test('goes out whole, in pieces, reporting progress', async () => {
    const progress = [];
    const outcome = await runExport('history', 'json', ({ done, total }) =>
      progress.push(`${done}/${total}`),
    );
    expect(outcome).toEqual({ fileName: 'history-2027-03-10.json', exported: 602, damaged: 0 });
    expect(progress).toEqual(['250/602', '500/602', '602/602']);
    const [{ text }] = device.shared;
    expect(new Set(JSON.parse(text).history.map(({ id }) => id)).size).toBe(602);
    expect(Math.max(...device.writes)).toBeLessThan(text.length / 2);
  });

  test.each([
    ['seq = 7', 1],
    ['seq <= 250', 250],
    ['seq BETWEEN 251 AND 500', 250],
    ['seq > 499', 103],
  ])('loses only its damaged records, where %s', async (where, damaged) => {
    await change(`UPDATE scanRecords SET record = substr(record, 1, 90) WHERE ${where}`);
    expect(await runExport('history', 'json', () => undefined)).toMatchObject({
      exported: 602 - damaged,
      damaged,
    });
    expect(JSON.parse(device.shared[0].text).history).toHaveLength(602 - damaged);
    expect(TABLES.csv(await exported('history', 'csv'))).toHaveLength(602 - damaged);
  });

  test('that fills the storage midway leaves no part of a file', async () => {
    device.writesUntilFull = 2;
    await expect(exported('history', 'json')).rejects.toThrow('storage may be full');
    expect([device.files.size, device.shared]).toEqual([0, []]);
  });
});
