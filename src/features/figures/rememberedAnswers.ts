import { selectFirst, transaction } from '@/services/database/database';

import type { Sheet } from './reading/readSheet';
import { stillValid } from './reading/reviewSheet';
import type { Answers } from './reading/types';

const MOST_KEPT = 100;

/** What was answered for a file with the same headings, as far as this one's cells allow it. */
export async function recallAnswers(sheet: Sheet): Promise<Answers> {
  const found = await selectFirst<{ answers: string }>(
    'SELECT answers FROM sheetAnswers WHERE signature = ? AND json_valid(answers)',
    [sheet.signature],
  );
  return found ? stillValid(sheet, Object(JSON.parse(found.answers))) : {};
}

export function rememberAnswers({ signature }: Sheet, answers: Answers): Promise<void> {
  return transaction(async (sql) => {
    await sql.runAsync('REPLACE INTO sheetAnswers (signature, answers) VALUES (?, ?)', [
      signature,
      JSON.stringify(answers),
    ]);
    await sql.runAsync(
      'DELETE FROM sheetAnswers WHERE rowid NOT IN (SELECT rowid FROM sheetAnswers ORDER BY rowid DESC LIMIT ?)',
      [MOST_KEPT],
    );
  });
}
