import { quoteRequestsOf } from '@/services/provider/gateway/budget';
import type { ProviderProfile } from '@/services/provider/profile/profileSchema';
import { requestsReadBy } from '@/services/provider/profile/requestsRead';
import { chosenFields, type Answers, type ChosenFields } from '@/services/provider/set-up/answers';
import { expressionsOf } from '@/services/provider/set-up/assembleProfile';
import type { ProviderDraft } from '@/services/provider/set-up/draftProvider';
import { isStatementDate } from '@/services/provider/set-up/findings/statementDates';
import type { FieldName, Findings } from '@/services/provider/set-up/findings/types';
import { exchangeSuffixOf } from '@/utils/ticker';
import { basePathOf } from './savedExamples';

type Fields = ProviderProfile['fields'];

const QUOTE_FIELDS = ['price', 'currency', 'quotedAt'] as const;

function requestsOfFields(
  fields: Partial<Fields>,
  among: string[],
  only = Object.keys(fields) as readonly FieldName[],
) {
  return among.filter((name) => only.some((field) => requestsReadBy(fields[field], [name]).length > 0));
}

/** The figures that need a request's reply. */
export function fieldsReading({ fields }: ProviderProfile, name: string): FieldName[] {
  return (Object.keys(fields) as FieldName[]).filter(
    (field) => requestsReadBy(fields[field], [name]).length > 0,
  );
}

/** With other fields, and only the requests that are left. */
function withFields(profile: ProviderProfile, fields: Fields, dropped: string[]): ProviderProfile {
  const requests = Object.entries(profile.requests).filter(([name]) => !dropped.includes(name));
  const names = requests.map(([name]) => name);
  const isQuoteChanged = QUOTE_FIELDS.some((field) => fields[field] !== profile.fields[field]);
  const quoteRequests = isQuoteChanged
    ? requestsOfFields(fields, names, QUOTE_FIELDS)
    : profile.quoteRequests?.filter((name) => names.includes(name));
  return { ...profile, requests: Object.fromEntries(requests), quoteRequests, fields };
}

/** Without a request and every figure that needs it. The statements keep their date while another request gives one. */
export function withoutRequest(profile: ProviderProfile, name: string): ProviderProfile {
  const others = Object.keys(profile.requests).filter((other) => other !== name);
  const isDated = requestsReadBy(profile.fields.statementsAt, others).length > 0;
  const lost = fieldsReading(profile, name).filter((field) => field !== 'statementsAt' || !isDated);
  const kept = Object.entries(profile.fields).filter(([field]) => !lost.includes(field as FieldName));
  return withFields(profile, Object.fromEntries(kept) as Fields, [name]);
}

/** What a new address adds unasked: figures that the profile lacks. One that it has changes only when it is picked. */
export function newFindings(saved: ProviderProfile, { findings }: ProviderDraft): Findings {
  const isNew = (name: string) => !(name in saved.requests);
  return Object.fromEntries(
    Object.entries(findings).filter(
      ([field, { choices }]) => !(field in saved.fields) && choices[0]?.requests.some(isNew),
    ),
  );
}

/** With the draft's new addresses. If one lies outside `baseUrl`'s path, that path moves into each request. */
function withAddresses(saved: ProviderProfile, { examples, search }: ProviderDraft): ProviderProfile {
  const base = basePathOf(saved);
  const added = examples.requests.filter(({ name }) => !(name in saved.requests));
  const fitsBase = [...added, ...(search ? [search] : [])].every(({ path }) => path.startsWith(`${base}/`));
  const fromSaved = <T extends { path: string }>(old: T) =>
    fitsBase ? old : { ...old, path: base + old.path };
  const fromDraft = (path: string) => (fitsBase ? path.slice(base.length) : path);
  const requests = [
    ...Object.entries(saved.requests).map(([name, request]) => [name, fromSaved(request)]),
    ...added.map(({ name, path }) => [name, { path: fromDraft(path), optional: true }]),
  ];
  return {
    ...saved,
    baseUrl: fitsBase ? saved.baseUrl : examples.origin,
    requests: Object.fromEntries(requests),
    quoteRequests: quoteRequestsOf(saved),
    search: search ? { ...search, path: fromDraft(search.path) } : saved.search && fromSaved(saved.search),
  };
}

/** The figures that stay keep their statements' date, so the date of newly chosen ones is joined to it. */
function withChosen(kept: Partial<Fields>, chosen: ChosenFields): Fields {
  const { statementsAt: added, ...others } = expressionsOf(chosen);
  const { statementsAt: saved } = kept;
  const isSavedAlready = Object.values(chosen).every(({ dates = [] }) =>
    dates.every((date) => saved?.includes(date)),
  );
  const joined = isSavedAlready ? saved : `statement_date([${saved}, ${added}])`;
  const statementsAt = saved && added && isStatementDate(added) ? joined : (added ?? saved);
  return { ...kept, ...others, ...(statementsAt && { statementsAt }) } as Fields;
}

/** The saved profile with what was found in, or picked from, a draft of some of its addresses or of new ones. */
export function correctedProfile(
  saved: ProviderProfile,
  draft: ProviderDraft,
  answers: Answers,
): ProviderProfile {
  const chosen = chosenFields(newFindings(saved, draft), answers);
  const kept = Object.entries(saved.fields).filter(([field]) => answers[field as FieldName] !== null);
  const fields = withChosen(Object.fromEntries(kept), chosen);

  const widened = withAddresses(saved, draft);
  const names = Object.keys(widened.requests);
  const [readBefore, readNow] = [requestsOfFields(saved.fields, names), requestsOfFields(fields, names)];
  // A request that this correction leaves unread would only spend the plan.
  const unread = names.filter(
    (name) => !readNow.includes(name) && (readBefore.includes(name) || !(name in saved.requests)),
  );
  const corrected = withFields(widened, fields, unread);

  for (const name of chosen.price?.requests ?? [])
    corrected.requests[name] = { ...corrected.requests[name]!, optional: false };
  if (fields.currency === saved.fields.currency) return corrected;
  const isGiven = chosen.currency?.requests.length === 0;
  const exchangeSuffix = isGiven ? exchangeSuffixOf(draft.examples.ticker) : undefined;
  return { ...corrected, exchangeSuffix, fallbackCurrency: undefined };
}
