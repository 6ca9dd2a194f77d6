import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { KEY } from './loopbackProvider';

/** Runs `npm run rate` as a user would, with `profile` saved to a file. */
export function runRate(args, { profile, key = KEY }) {
  const folder = mkdtempSync(join(tmpdir(), 'rate-'));
  const file = join(folder, 'profile.json');
  writeFileSync(file, JSON.stringify(profile));
  return new Promise((resolve) => {
    execFile(
      'npm',
      ['run', '-s', 'rate', '--', '--profile', file, ...args],
      { env: { ...process.env, PROVIDER_KEY: key }, maxBuffer: Infinity },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, stdout, stderr }),
    );
  }).finally(() => rmSync(folder, { recursive: true }));
}
