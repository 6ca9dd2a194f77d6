import type { Figure, Figures } from '@/services/figure-finder/figures';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { spokenName } from '@/services/figure-finder/meaning/words';
import { isOldStatement, STATEMENT_MONTHS } from '@/utils/statementAge';
import { dayText } from '@/utils/time';
import { evaluate } from '../../profile/expressions';
import { periodEndOf } from '../../profile/rowDates';
import { orNull } from '../shapes/syntax';
import type { Proposal } from './proposals';
import type { FieldChoice, FieldName } from './types';

type Found = [ConceptName, Figure];

const STATEMENT_FIELDS: FieldName[] = [
  'revenueGrowthPct',
  'profitMarginPct',
  'roePct',
  'debt',
  'cashAndSecurities',
  'impureIncome',
  'revenue',
];
// These stand in a summary beside its statements' date, and do not age with it.
const AGELESS: ConceptName[] = [
  'price',
  'close',
  'quotedAt',
  'currency',
  'companyName',
  'sector',
  'industry',
];
const FROM_THE_MARKET: ConceptName[] = ['marketCap', 'target', 'pe', 'beta', 'low52', 'high52', 'momentum'];

/** The end of the period that a figure's statement covers, where its row or its record says. */
function endOfStatement([concept, { table, record }]: Found, dates: Figure[]): Date | null {
  if (AGELESS.includes(concept) || table?.period === 'day') return null;
  if (table) return periodEndOf(evaluate(table.date, table.recent[0]));
  return FROM_THE_MARKET.includes(concept)
    ? null
    : periodEndOf(dates.find((date) => date.record === record)?.value);
}

/** Without the figures of statements too old for a scan to use, and a note on each reply that had no newer ones. */
export function withoutOldStatements(found: Found[], quotedAt: Date): { current: Found[]; notes: string[] } {
  const dates = found.flatMap(([concept, date]) =>
    concept === 'statementDate' && !date.doubtful ? [date] : [],
  );
  const newest = new Map<string, Date>();
  const current = found.filter((one) => {
    const [end, { request }] = [endOfStatement(one, dates), one[1]];
    if (end && end > (newest.get(request) ?? 0)) newest.set(request, end);
    return !end || !isOldStatement(end, quotedAt);
  });
  const notes = [...newest]
    .filter(([, end]) => isOldStatement(end, quotedAt))
    .map(
      ([request, end]) =>
        `The newest figures in the ${spokenName(request)} reply are from ${dayText(end.toISOString().slice(0, 10))}, ` +
        `over ${STATEMENT_MONTHS} months before the price, so they are not used. ` +
        'If the provider lists the oldest first, add an address that asks for the newest.',
    );
  return { current, notes };
}

/** A figure that stands in no dated row takes the date that its reply gives for the statements, if it gives one. */
export function withSummaryDate(proposal: Proposal, figures: Figures): Proposal {
  if (proposal.dates?.length) return proposal;
  const date = figures
    .firm('statementDate')
    .find(({ request, table }) => !table && proposal.requests.includes(request));
  return date ? { ...proposal, dates: [date.path] } : proposal;
}

export const isStatementDate = (expression: string) => expression.startsWith('statement_date(');

/** The date of the very statements that these choices read, so that it costs no request of its own. */
export function statementDateOf(chosen: Partial<Record<FieldName, FieldChoice>>): Proposal | undefined {
  const dated = STATEMENT_FIELDS.flatMap((field) => (chosen[field]?.dates?.length ? [chosen[field]] : []));
  const dates = [...new Set(dated.flatMap((choice) => choice.dates ?? []))];
  if (dates.length === 0) return undefined;
  return {
    expression: `statement_date([${dates.map(orNull).join(', ')}])`,
    origin: 'The date of the statements that the figures come from',
    requests: [...new Set(dated.flatMap(({ requests }) => requests))],
    trusted: true,
  };
}
