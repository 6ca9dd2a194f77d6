import { exchangeSuffixOf } from '@/utils/ticker';

import type { ProviderProfile } from '../profile/profileSchema';
import type { ChosenFields } from './answers';
import type { ProviderDraft } from './draftProvider';
import { NAMED_ERRORS, OTHER_ERROR } from './errorRules';
import { isStatementDate, statementDateOf } from './findings/statementDates';
import type { FieldName } from './findings/types';

const QUOTE_FIELDS: FieldName[] = ['price', 'currency', 'quotedAt'];
const MAX_NAME_LENGTH = 60;

/** Unless it was picked by hand, the statements' date follows the figures that were chosen in the end. */
function sourcesOf({ statementsAt, ...others }: ChosenFields) {
  const dated =
    statementsAt && !isStatementDate(statementsAt.expression) ? statementsAt : statementDateOf(others);
  return Object.entries({ ...others, ...(dated && { statementsAt: dated }) });
}

export function expressionsOf(chosen: ChosenFields): Partial<Record<FieldName, string>> {
  return Object.fromEntries(sourcesOf(chosen).map(([field, { expression }]) => [field, expression]));
}

/** The requests that the chosen fields read. The others would only spend the plan's allowance. */
export function requestsUsed({ examples }: ProviderDraft, chosen: ChosenFields) {
  const names = sourcesOf(chosen).flatMap(([, choice]) => choice.requests);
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
  // A fund has a price but no reply about a company. Only on a US exchange is its currency known without one.
  const hasFallback =
    chosen.currency?.value === 'USD' &&
    exchangeSuffixOf(ticker) === '' &&
    chosen.currency.requests.some((name) => !chosen.price?.requests.includes(name));
  const needed = hasFallback ? (chosen.price?.requests ?? []) : quoteRequests;
  const requests = requestsUsed(draft, chosen).map(({ name, path }) => [
    name,
    needed.includes(name) ? { path } : { path, optional: true },
  ]);
  return {
    name: new URL(origin).host.slice(-MAX_NAME_LENGTH),
    baseUrl: origin,
    key: keyPlace,
    classSeparator,
    exchangeSuffix: isCurrencyGiven ? exchangeSuffixOf(ticker) : undefined,
    fallbackCurrency: hasFallback ? 'USD' : undefined,
    requests: Object.fromEntries(requests),
    quoteRequests,
    limits,
    search: draft.search,
    fields: expressionsOf(chosen),
    errors: [...NAMED_ERRORS, OTHER_ERROR],
  };
}
