import JSON5 from 'json5';
import type { ZodIssue } from 'zod/v3';

import type { Reading } from '@/utils/reading';

import { profileSchema, type ProviderProfile } from './profileSchema';

const MAX_BYTES = 64 * 1024;
// Copied along with an example from a page of Markdown.
const CODE_FENCE = /^\uFEFF?```\w*/gm;

function issueText(issue: ZodIssue): string {
  const place = issue.path.join('.') || 'The profile';
  if (issue.code === 'unrecognized_keys') return `${place}: unknown key ${issue.keys.join(', ')}.`;
  if (issue.code === 'invalid_enum_value') return `${place}: must be one of ${issue.options.join(', ')}.`;
  if (issue.code !== 'invalid_type') return `${place}: ${issue.message}.`;
  return issue.received === 'undefined'
    ? `${place}: is missing.`
    : `${place}: must be of type ${issue.expected}.`;
}

function parseText(text: string): Reading<unknown> {
  try {
    // JSON5 takes what editors and pasting add: a BOM, odd spaces, comments and trailing commas.
    return { value: JSON5.parse(text.replace(CODE_FENCE, '')) };
  } catch (error) {
    const { lineNumber, columnNumber } = error as { lineNumber: number; columnNumber: number };
    const hint = /[“”]/.test(text) ? ' Use straight quotes, not curly ones.' : '';
    return { problem: `The profile is not valid JSON at line ${lineNumber}, column ${columnNumber}.${hint}` };
  }
}

export function readProfile(text: string): Reading<ProviderProfile> {
  if (text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES) {
    return { problem: 'The profile is larger than the limit of 64 KB.' };
  }
  if (text.trim() === '') return { problem: 'The profile is empty.' };
  const json = parseText(text);
  if (json.problem !== undefined) return json;
  const parsed = profileSchema.safeParse(json.value);
  return parsed.success
    ? { value: parsed.data }
    : { problem: parsed.error.issues.slice(0, 3).map(issueText).join(' ') };
}
