import { marked } from 'marked';
import { parse } from 'papaparse';

import { runExport } from '@/features/export/runExport';
import { refreshPrices } from '@/features/prices/refreshPrices';
import { watch } from '@/features/watchlist/watchStore';

import { device } from '../support/device';
import { SPARSE } from '../support/loopbackProvider';
import { givenHolding, givenScan } from '../support/records';

const NOTE = 'Long, "term"\nhold | <b>maybe</b> *not* [x](y) www.example.com a\\|b &amp;';
const ENTITIES = { '&quot;': '"', '&#39;': "'", '&lt;': '<', '&gt;': '>', '&amp;': '&' };

async function exported(dataSet, format) {
  await runExport(dataSet, format, () => undefined);
  return device.shared.at(-1).text;
}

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
  await refreshPrices(['KILN.DEMO']);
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
      { ticker: 'MUV2.DE', rating: 'Strong Buy', price: '100', sample: '' },
      { ticker: 'KILN.DEMO', rating: '', price: '', sample: 'Sample data' },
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
});

test('JSON mirrors the entities under the data set’s name', async () => {
  const json = async (dataSet) => JSON.parse(await exported(dataSet, 'json'))[dataSet];
  expect(await json('history')).toEqual(scans);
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

test('a long history goes out whole, reporting progress', async () => {
  for (let i = 0; i < 600; i += 1) await givenScan(`T${i}`);
  const progress = [];
  expect(await runExport('history', 'json', ({ done, total }) => progress.push(`${done}/${total}`))).toBe(
    602,
  );
  expect(progress).toEqual(['250/602', '500/602', '602/602']);
  expect(new Set(JSON.parse(device.shared[0].text).history.map(({ id }) => id)).size).toBe(602);
});
