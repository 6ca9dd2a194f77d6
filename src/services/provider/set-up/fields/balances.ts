import { byKeys, distinctBy } from '@/services/figure-finder/compare';
import { isSamePeriod, type Figure } from '@/services/figure-finder/figures';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { statementScale } from '@/services/figure-finder/units/amounts';
import type { Market } from '@/services/figure-finder/units/market';
import { isCurrencyCode } from '@/utils/money';
import { asStated, cellOf, derived, nameText, operandBeside, type Proposal } from '../findings/proposals';
import { fromHere, keyStep, orNull } from '../shapes/syntax';
import { undressed } from '../shapes/undress';
import { currenciesNear, isFilings } from './currency';

const MOST_STATEMENTS = 3;
const MOST_LINES = 4;

/** A balance is best as new as it comes. One in a summary is the latest quarter's. */
function balances({ figures }: Market, concept: ConceptName): Figure[] {
  const age = ({ table, period }: Figure) =>
    table ? -(table.times[0] ?? 0) : period === 'year' ? 0 : -Number.MAX_SAFE_INTEGER;
  const sorted = [...figures.all(concept)].sort(
    byKeys((figure) => [
      figure.blank,
      figure.doubtful,
      age(figure),
      figure.period !== 'quarter',
      figure.rank,
    ]),
  );
  return distinctBy(sorted, (figure) => (figure.doubtful ? figure : figure.scope)).slice(0, MOST_STATEMENTS);
}

export const amount = (figure: Figure, market: Market, trusted = true) =>
  asStated(figure, trusted, statementScale(figure, market));

/** Every line of the same statement that plainly has this meaning. One company fills one of them, the next another. */
function linesBeside(anchor: Figure, concept: ConceptName, market: Market): Figure[] {
  const [unit, otherUnit] = statementScale(anchor, market).factors;
  const isAlike = (line: Figure) =>
    line.request === anchor.request &&
    isSamePeriod(line, anchor) &&
    (line.scope === anchor.scope ||
      (line.table !== undefined && line.table.times[0] === anchor.table?.times[0])) &&
    (otherUnit !== undefined || statementScale(line, market).factors.includes(unit ?? 1));
  const isPlain = (line: Figure) => !line.doubtful || (line.extras === 0 && !line.guessed);
  return market.figures
    .all(concept)
    .filter((line) => isAlike(line) && isPlain(line))
    .slice(0, MOST_LINES);
}

/** A call with a list of one statement's lines for each argument. Lines of one row find that row once. */
function callOn(name: string, anchor: Figure, lists: Figure[][]): string {
  const { table } = anchor;
  const inOneRow = table && lists.flat().every((line) => line.table?.sorted === table.sorted);
  const text = (line: Figure) =>
    inOneRow ? undressed(fromHere(cellOf(line)), line.value) : orNull(operandBeside(anchor, line));
  // An empty list cannot be written with brackets alone.
  const listText = (lines: Figure[]) => (lines.length > 0 ? `[${lines.map(text).join(', ')}]` : '`null`');
  const call = `${name}(${lists.map(listText).join(', ')})`;
  return inOneRow ? `(${table.sorted}[-1] | ${call})` : call;
}

/** A stated total, held against its parts for every company: the example's may add up where the next one's do not. */
function checkedTotal(name: string, total: Figure, concepts: ConceptName[], market: Market): Proposal {
  const stated = amount(total, market);
  // The total's own name can also fit a part.
  const parts = concepts.map((concept) =>
    linesBeside(total, concept, market).filter(({ path }) => path !== total.path),
  );
  if (parts.flat().length === 0) return stated;
  const origin = `${stated.origin}, or its parts where they come to more`;
  return { ...stated, origin, expression: callOn(name, total, [[total], ...parts]) };
}

const hasTotal = (totals: Figure[], part: Figure) =>
  totals.some(({ scope, doubtful }) => scope === part.scope && !doubtful);

const sumText = (...parts: (Figure | undefined)[]) =>
  parts.flatMap((part) => (part ? nameText(part) : [])).join(' plus ');

/** Always questions: which parts a provider has left out, or counted twice, cannot be told from their names. */
function debtFromParts(long: Figure, market: Market): Proposal[] {
  const [short, [leases]] = [linesBeside(long, 'shortDebt', market), linesBeside(long, 'leases', market)];
  const longs = [...new Set([long, ...linesBeside(long, 'longDebt', market)])];
  const sum = callOn('debt_of', long, [[], longs, short]);
  const scale = statementScale(long, market);
  const alone = derived(sum, sumText(long, short[0]), [long], false, scale);
  if (!leases) return [alone];
  const withLeases = `${sum} + not_null(${orNull(operandBeside(long, leases))}, \`0\`)`;
  return [alone, derived(withLeases, sumText(long, short[0], leases), [long], false, scale)];
}

function cashFromParts(cash: Figure, market: Market): Proposal {
  const securities = linesBeside(cash, 'securities', market);
  const [first] = securities;
  if (!first) return amount(cash, market, false);
  const assets = linesBeside(cash, 'currentAssets', market);
  const sum = callOn('cash_of', cash, [[], [cash], securities, assets]);
  return derived(sum, sumText(cash, first), [cash, first], true, statementScale(cash, market));
}

export function debtProposals(market: Market): Proposal[] {
  const totals = balances(market, 'debt');
  const parts = balances(market, 'longDebt').filter((long) => !hasTotal(totals, long));
  return [
    ...totals.map((total) => checkedTotal('debt_of', total, ['longDebt', 'shortDebt'], market)),
    ...parts.flatMap((long) => debtFromParts(long, market)),
  ];
}

export function cashProposals(market: Market): Proposal[] {
  const totals = balances(market, 'cashAndSecurities');
  const parts = balances(market, 'cash').filter((cash) => !hasTotal(totals, cash));
  return [
    ...totals.map((total) => checkedTotal('cash_of', total, ['cash', 'securities', 'currentAssets'], market)),
    ...parts.map((cash) => cashFromParts(cash, market)),
  ];
}

export function equityProposals(market: Market): Proposal[] {
  return balances(market, 'equity').map((equity) => asStated(equity));
}

/** The code in `{ value, unit: 'USD' }`. */
function unitOf(balance: Figure): Proposal[] {
  const { record, path, trail } = balance;
  const step = keyStep(trail.at(-1) ?? '');
  if (typeof record?.unit !== 'string' || !/^(?:[A-Z]{3}|usd)$/.test(record.unit) || !path.endsWith(step))
    return [];
  return [
    asStated({
      ...balance,
      path: `${path.slice(0, -step.length)}.unit`,
      value: record.unit,
      trail: [...trail, 'unit'],
    }),
  ];
}

/** `priceCurrency` is offered where the statements name none, never assumed: a foreign company reports in its own. */
export function statementCurrencyProposals(market: Market, priceCurrency?: Proposal): Proposal[] {
  const { figures } = market;
  const [balance] = (['debt', 'cashAndSecurities', 'longDebt', 'cash'] as const).flatMap((concept) =>
    balances(market, concept),
  );
  const named = figures
    .all('statementCurrency')
    .filter(({ value }) => isCurrencyCode(String(value)))
    .sort(
      byKeys((code) => [code.doubtful, code.scope !== balance?.scope, code.request !== balance?.request]),
    );
  if (!balance) return named.map((code) => asStated(code));
  const isInStatement = (code: Figure) => isFilings(code, market.quote);
  const near = currenciesNear(figures, balance).sort(byKeys((code) => [!isInStatement(code)]));
  return [
    ...named.map((code) => asStated(code)),
    ...unitOf(balance),
    ...near.slice(0, 2).map((code) => asStated(code, isInStatement(code))),
    ...(priceCurrency
      ? [
          {
            ...priceCurrency,
            origin: 'The same as the price’s, which is not so for a foreign company',
            trusted: false,
          },
        ]
      : []),
  ];
}
