import { tidyTyping, type Reading } from '@/utils/reading';

const MAX_LENGTH = 2000;

export function readKey(typed: string): Reading<string> {
  const key = tidyTyping(typed);
  if (key.length > MAX_LENGTH) return { problem: `A key can have at most ${MAX_LENGTH} characters.` };
  return /^[!-~]+$/.test(key)
    ? { value: key }
    : {
        problem:
          'A key is one run of plain letters, digits and punctuation, with no spaces. Paste the key alone.',
      };
}
