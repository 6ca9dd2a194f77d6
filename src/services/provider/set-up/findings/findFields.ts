import { figuresIn, figuresOfReply } from '@/services/figure-finder/figures';
import { marketOf } from '@/services/figure-finder/units/market';
import {
  cashProposals,
  debtProposals,
  equityProposals,
  statementCurrencyProposals,
} from '../fields/balances';
import { companyNameProposals, industryProposals } from '../fields/company';
import { currenciesNear, currencyProposals } from '../fields/currency';
import { incomeProposals } from '../fields/income';
import { momentumProposals } from '../fields/momentum';
import { rangeProposals, targetCurrencyProposals, targetProposals } from '../fields/priceLevels';
import { priceProposals, pricesIn, quotedAtProposals } from '../fields/quote';
import { dividendYieldProposals, growthProposals, marginProposals, roeProposals } from '../fields/ratios';
import { epsProposals, marketCapProposals, peProposals } from '../fields/valuation';
import { isSingleValue, survey } from '../shapes/survey';
import { abridgedReader } from './abridge';
import { findingOf, scanValue, type Basis } from './choices';
import { asStated, earlierNumber, type Proposal } from './proposals';
import type { Example, FieldName, Findings, Replies } from './types';

const WORK_SLICE_MS = 30;

/** Lets the screen draw, once a slice of work has been done. */
function pacer() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < WORK_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    since = performance.now();
  };
}

/** Every profile field that the replies hold or that follows from them, each either sure or a question. */
export async function findFields(replies: Replies, example: Example): Promise<Findings> {
  const pause = pacer();
  const found = [];
  for (const [request, reply] of Object.entries(replies)) {
    const places = [];
    for (const place of survey(request, reply, example.ticker)) {
      if (isSingleValue(place)) places.push(place);
      else await pause();
    }
    found.push(figuresOfReply(places, example.paths[request] ?? '', example.now));
    await pause();
  }
  const figures = figuresIn(found.flat());
  const read = abridgedReader(
    replies,
    found.flat().flatMap(([, { table }]) => table ?? []),
  );
  const prices = pricesIn(figures);
  const [code] = currenciesNear(figures, prices[0]);
  const market = marketOf(figures, prices[0], code && String(code.value), earlierNumber);
  const currencies = currencyProposals(market);
  const income = incomeProposals(market);
  const stated = (concept: 'sector' | 'beta') => figures.all(concept).map((figure) => asStated(figure));

  // A field stands after those that its reading depends on.
  const finders: Record<FieldName, () => Proposal[]> = {
    currency: () => currencies,
    price: () => priceProposals(prices),
    quotedAt: () => quotedAtProposals(market, example.now),
    companyName: () => companyNameProposals(figures, example.ticker),
    sector: () => stated('sector'),
    industry: () => industryProposals(figures),
    targetCurrency: () => targetCurrencyProposals(market),
    analystTarget: () => targetProposals(market),
    revenueGrowthPct: () => growthProposals(market),
    profitMarginPct: () => marginProposals(market),
    peRatio: () => peProposals(market),
    roePct: () => roeProposals(market),
    equity: () => equityProposals(market),
    momentum6mPct: () => momentumProposals(market, replies, read),
    marketCap: () => marketCapProposals(market),
    debt: () => debtProposals(market),
    cashAndSecurities: () => cashProposals(market),
    impureIncome: () => income.impureIncome,
    revenue: () => income.revenue,
    statementCurrency: () => statementCurrencyProposals(market, currencies[0]),
    statementsAt: () => [],
    beta: () => stated('beta'),
    eps: () => epsProposals(market),
    low52: () => rangeProposals('low52', market),
    high52: () => rangeProposals('high52', market),
    dividendYieldPct: () => dividendYieldProposals(market),
  };

  const findings: Findings = {};
  const basis: Basis = {};
  for (const field of Object.keys(finders) as FieldName[]) {
    const finding = await findingOf(field, finders[field](), async (expression) => {
      await pause();
      return scanValue(field, read(expression), basis);
    });
    if (!finding) continue;
    findings[field] = finding;
    if (field === 'currency' || field === 'targetCurrency' || field === 'cashAndSecurities')
      basis[field] = read(finding.choices[0]?.expression ?? '');
  }
  return findings;
}
