import { byKeys, distinctBy, isNear } from '@/services/figure-finder/compare';
import type { Figure } from '@/services/figure-finder/figures';
import type { ConceptName } from '@/services/figure-finder/meaning/concepts';
import { statementScale } from '@/services/figure-finder/units/amounts';
import type { Market } from '@/services/figure-finder/units/market';
import { isCurrencyCode } from '@/utils/money';
import { asStated, derived, nameText, operand, operandBeside, type Proposal } from '../findings/proposals';
import { keyStep } from '../shapes/syntax';
import { currenciesNear } from './currency';

const MOST_STATEMENTS = 3;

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

/** A company with none of the further parts leaves them empty, so only the first must be there. */
function added(parts: [Figure, ...Figure[]], trusted: boolean, market: Market): Proposal {
  const [first, ...rest] = parts;
  const expression = [
    operand(first),
    ...rest.map((part) => `not_null(${operandBeside(first, part)}, \`0\`)`),
  ].join(' + ');
  return derived(
    expression,
    parts.map(nameText).join(' plus '),
    parts,
    trusted,
    statementScale(first, market),
  );
}

export const amount = (figure: Figure, market: Market, trusted = true) =>
  asStated(figure, trusted, statementScale(figure, market));

export function debtProposals(market: Market): Proposal[] {
  const { beside } = market.figures;
  const stated = balances(market, 'debt').map((debt) => {
    const long = beside(debt, 'longDebt');
    return amount(debt, market, !((long?.number ?? 0) > (debt.number ?? 0) * 1.01));
  });
  // Which parts a provider has left out, or counted twice, cannot be told from their names.
  const sums = balances(market, 'longDebt').flatMap((long) => {
    const [short, leases] = [beside(long, 'shortDebt'), beside(long, 'leases')];
    const parts: [Figure, ...Figure[]] = short ? [long, short] : [long];
    return [added(parts, false, market), ...(leases ? [added([...parts, leases], false, market)] : [])];
  });
  return [...stated, ...sums];
}

export function cashProposals(market: Market): Proposal[] {
  const { beside } = market.figures;
  const stated = balances(market, 'cashAndSecurities').map((whole) => {
    const [cash, securities] = [beside(whole, 'cash'), beside(whole, 'securities')];
    // Some providers repeat the cash alone under the name of the sum.
    const isCashAlone = (securities?.number ?? 0) > 0 && isNear(whole.number, cash?.number, 1.001);
    return amount(whole, market, !isCashAlone);
  });
  const sums = balances(market, 'cash').map((cash) => {
    const securities = beside(cash, 'securities');
    return securities ? added([cash, securities], true, market) : amount(cash, market, false);
  });
  return [...stated, ...sums];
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
  const isInStatement = ({ table, naming }: Figure) =>
    (table && table.period !== 'day') || naming.parent.includes('statement');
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
