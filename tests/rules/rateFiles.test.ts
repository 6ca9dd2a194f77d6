import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `npm run rate -- --json OPTION FILE` on a file with that text. */
function rate(option, text, ...args) {
  const folder = mkdtempSync(join(tmpdir(), 'files-'));
  const file = join(folder, 'stocks.csv');
  writeFileSync(file, text);
  return new Promise((resolve) => {
    execFile('npm', ['run', '-s', 'rate', '--', '--json', option, file, ...args], (error, stdout, stderr) => {
      const records = stdout
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line));
      resolve({ code: error ? error.code : 0, records, stderr });
    });
  }).finally(() => rmSync(folder, { recursive: true }));
}

const TABLE = 'Ticker,Price,Target,P/E,ROE,Net margin\nAA,40,52,12,0.25,25%\nBB,,9,9,0.1,5%\n';

test('--figures rates a table, and says on standard error what it left out', async () => {
  const { code, records, stderr } = await rate(
    '--figures',
    TABLE,
    '--currency',
    'eur',
    '--as-of',
    '2025-01-31',
  );
  expect(records).toMatchObject([
    {
      ticker: 'AA',
      currency: 'EUR',
      upsidePct: 30,
      roePct: null,
      source: 'stocks.csv',
      quotedAt: '2025-01-31T00:00:00.000Z',
    },
  ]);
  expect(stderr).toMatch(
    /Return on equity: left out as unsure.*Row 3: BB has no price.*Not financial advice/s,
  );
  expect(code).toBe(0);
});

test('a file that cannot be rated exits 2 with its cause', async () => {
  const refusals = await Promise.all([
    rate('--figures', TABLE),
    rate('--figures', 'Price\t$40\nP/E\t12\n'),
    rate('--figures', 'Currency in GBp\nPrice\t40\nP/E\t12\n', '--ticker', 'AA', '--currency', 'USD'),
  ]);
  expect(refusals).toMatchObject(
    [/Give it with --currency/, /Give it with --ticker/, /prices are in GBX/].map((cause) => ({
      code: 2,
      records: [],
      stderr: expect.stringMatching(cause),
    })),
  );
}, 30_000);

test('--list rates the tickers of a table', async () => {
  const { records, stderr } = await rate('--list', 'Symbol,Shares\nFERN.DEMO,10\nTotal,10\n');
  expect(records).toMatchObject([{ ticker: 'FERN.DEMO', source: 'Sample data' }]);
  expect(stderr).toContain('Not a stock: Total.');
});
