import { failureKindOf, KeyMissingError } from '@/services/market-data/failures';
import type { SearchResult } from '@/services/provider/gateway/symbolSearch';
import { causeOf } from '@/utils/explainedError';
import { countText } from '@/utils/numberText';

/** `data` is null when the profile has no search, and undefined until it has answered. */
type Search = { data: SearchResult | null | undefined; error: unknown };

/** Why the provider gave no match. What is merely not set up is said only to someone who asked. */
export function searchNote(query: string, { data, error }: Search, wasAsked: boolean): string | null {
  if (error instanceof KeyMissingError) return wasAsked ? error.message : null;
  if (failureKindOf(error) === 'noProvider')
    return wasAsked ? 'Searching by company name needs a data provider.' : null;
  if (error) return `The search by name failed. ${causeOf(error)}`;
  if (data === null) return wasAsked ? 'Your provider profile has no search by name. Type the ticker.' : null;
  if (data === undefined || data.matches.length > 0) return null;
  return data.refused > 0
    ? `The search found only ${countText(data.refused, 'symbol')} that the ticker rule refuses.`
    : `The search found nothing for “${query}”.`;
}
