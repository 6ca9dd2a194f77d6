import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { explainFailure } from '@/utils/explainedError';

export function bytesOf(file: string): Promise<Uint8Array> {
  // npm runs scripts from the project's root; INIT_CWD is where the command was typed.
  return explainFailure(`${file}: the file could not be read.`, () =>
    readFile(resolve(process.env.INIT_CWD ?? '.', file)),
  );
}
