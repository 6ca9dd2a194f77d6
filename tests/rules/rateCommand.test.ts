import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { KEY } from '../support/loopbackProvider';
import { withProvider } from '../support/records';
import { runRate } from '../support/runRate';

const provider = withProvider({ connected: false });
const rate = (args, options) => runRate(args, { profile: provider.profile(), ...options });

test('it prints the notice, the rating, the upside, the sentences and the empty fields', async () => {
  provider.stock('ACME', { beta: null });
  const { code, stdout } = await rate(['acme']);
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /^Not financial advice.*Strong Buy \(buy\), score 100.*upside \+30\.0%.*Empty fields: quotedAt, beta, statementsAt\n$/s,
  );
  expect(stdout.match(/^- /gm)).toHaveLength(6);
  expect(stdout).toMatch(
    /^Lifted by all six factors\.$.*^Undervalued: .*^Strong Buy is the highest rating\.\nFive steps from Buy: /ms,
  );
});

test('with --json it gives one line per ticker, carries on after failures and exits 1', async () => {
  provider.stock('ACME');
  provider.fail('BUSY', 429);
  const { code, stdout, stderr } = await rate(['--json', 'BUSY', 'a b', 'ACME', 'fern.demo']);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { ticker: 'BUSY', error: 'rateLimit' },
    { ticker: 'a b', error: 'badTicker' },
    {
      ticker: 'ACME',
      score: 100,
      source: 'Loopback Data',
      summary: 'Lifted by all six factors.',
      steps: { up: null, down: { rating: 'BUY', factorScores: { profitMargin: -2, peRatio: 1 } } },
    },
    { ticker: 'FERN.DEMO', insufficientData: true, source: 'Sample data', steps: { up: null, down: null } },
  ]);
  expect(code).toBe(1);
  expect(stderr).toContain('Not financial advice');
  expect(stdout + stderr).not.toContain(KEY);
});

test('a profile saved as UTF-16 is read', async () => {
  provider.stock('ACME');
  const folder = mkdtempSync(join(tmpdir(), 'utf16-'));
  const file = join(folder, 'profile.json');
  writeFileSync(file, `\uFEFF${JSON.stringify(provider.profile({ name: 'Börse' }))}`, 'utf16le');
  const { stdout } = await rate(['--profile', file, '--json', 'ACME']);
  rmSync(folder, { recursive: true });
  expect(JSON.parse(stdout).source).toBe('Börse');
});

test('a missing key is noProvider, and an invalid profile stops it with the cause', async () => {
  expect((await rate(['--json', 'ACME'], { key: '' })).stdout).toBe(
    '{"ticker":"ACME","error":"noProvider"}\n',
  );
  expect(await rate(['ACME'], { profile: provider.profile({ extra: 1 }) })).toMatchObject({
    code: 2,
    stderr: expect.stringContaining('unknown key extra'),
  });
});
