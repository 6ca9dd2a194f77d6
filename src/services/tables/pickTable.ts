import { pickFile } from '../files/pickFile';
import { MAX_TABLE_BYTES, TABLE_TOO_LARGE, tableText } from './tableText';

/** The name and text of the file that the user picks, or null if they pick none. */
export async function pickTable(): Promise<{ name: string; text: string } | null> {
  const file = await pickFile(MAX_TABLE_BYTES, TABLE_TOO_LARGE);
  return file && { name: file.name, text: tableText(file.bytes) };
}
