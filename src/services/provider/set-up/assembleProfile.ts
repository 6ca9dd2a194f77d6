import { exchangeSuffixOf } from '@/utils/ticker';

import type { ProviderProfile } from '../profile/profileSchema';
import type { ChosenFields } from './answers';
import type { ProviderDraft } from './draftProvider';
import { NAMED_ERRORS, OTHER_ERROR } from './errorRules';
import type { FieldName } from './findings/types';

const QUOTE_FIELDS: FieldName[] = ['price', 'currency', 'quotedAt'];
const MAX_NAME_LENGTH = 60;

export function expressionsOf(chosen: ChosenFields): Partial<Record<FieldName, string>> {
  return Object.fromEntries(Object.entries(chosen).map(([field, { expression }]) => [field, expression]));
}

/** The requests that the chosen fields read. The others would only spend the plan's allowance. */
export function requestsUsed({ examples }: ProviderDraft, chosen: ChosenFields) {
  const names = Object.values(chosen).flatMap((choice) => choice.requests);
  return examples.requests.filter(({ name }) => names.includes(name));
}

/** An ordinary profile, as it is saved and shared. It holds no key. */
export function assembleProfile(
  draft: ProviderDraft,
  chosen: ChosenFields,
  limits?: ProviderProfile['limits'],
) {
  const { origin, keyPlace, classSeparator, ticker } = draft.examples;
  const isCurrencyGiven = chosen.currency?.requests.length === 0;
  const quoteRequests = [...new Set(QUOTE_FIELDS.flatMap((field) => chosen[field]?.requests ?? []))];
  const requests = requestsUsed(draft, chosen).map(({ name, path }) => [
    name,
    quoteRequests.includes(name) ? { path } : { path, optional: true },
  ]);
  return {
    name: new URL(origin).host.slice(-MAX_NAME_LENGTH),
    baseUrl: origin,
    key: keyPlace,
    classSeparator,
    exchangeSuffix: isCurrencyGiven ? exchangeSuffixOf(ticker) : undefined,
    requests: Object.fromEntries(requests),
    quoteRequests,
    limits,
    search: draft.search,
    fields: expressionsOf(chosen),
    errors: [...NAMED_ERRORS, OTHER_ERROR],
  };
}
