import JSON5 from 'json5';
import type { ZodIssue } from 'zod/v3';

import type { Reading } from '@/utils/reading';

import { profileSchema, savedProfileSchema, type ProviderProfile } from './profileSchema';
import { straightQuotes } from './straightQuotes';

export const MAX_PROFILE_BYTES = 64 * 1024;
export const TOO_LARGE = 'The profile is larger than the limit of 64 KB.';

// Copied along with an example from a page of Markdown.
const CODE_FENCE = /^\uFEFF?```\w*/gm;
// What is left of UTF-16 that was opened as another encoding and copied: a mangled BOM, and a NUL per letter.
const UTF16_REMAINS = /^(?:\uFFFD{2}|ÿþ|þÿ)|\0/g;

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
    return { problem: `The profile is not valid JSON at line ${lineNumber}, column ${columnNumber}.` };
  }
}

function checkedProfile(text: string, schema: typeof profileSchema): Reading<ProviderProfile> {
  const json = parseText(text);
  if (json.problem !== undefined) return json;
  const parsed = schema.safeParse(json.value);
  return parsed.success
    ? { value: parsed.data }
    : { problem: parsed.error.issues.slice(0, 3).map(issueText).join(' ') };
}

function profileIn(pasted: string, schema: typeof profileSchema): Reading<ProviderProfile> {
  // Composed, so that an accented name in an expression matches the reply's however the editor stored it.
  const text = pasted.replace(UTF16_REMAINS, '').normalize();
  if (text.length > MAX_PROFILE_BYTES || new TextEncoder().encode(text).length > MAX_PROFILE_BYTES) {
    return { problem: TOO_LARGE };
  }
  if (text.trim() === '') return { problem: 'The profile is empty.' };
  // Curly quotes that are part of a name stay, so they are straightened only when they are in the way.
  const asTyped = checkedProfile(text, schema);
  return asTyped.value ? asTyped : checkedProfile(straightQuotes(text), schema);
}

/** For text that a person enters, who can mend it. */
export function readProfile(text: string): Reading<ProviderProfile> {
  return profileIn(text, profileSchema);
}

/** For text that is stored, built in or restored from a backup. */
export function readSavedProfile(text: string): Reading<ProviderProfile> {
  return profileIn(text, savedProfileSchema);
}
