import { findingOf, type Basis } from './choices';
import {
  cashProposals,
  debtProposals,
  equityProposals,
  incomeProposals,
  marketCapProposals,
  statementCurrencyProposals,
} from './fields/amounts';
import { companyNameProposals, industryProposals } from './fields/company';
import { momentumProposals } from './fields/momentum';
import {
  epsProposals,
  peProposals,
  rangeProposals,
  targetCurrencyProposals,
  targetProposals,
} from './fields/perShare';
import {
  currenciesNear,
  currencyProposals,
  priceProposals,
  pricesIn,
  quotedAtProposals,
} from './fields/quote';
import { dividendYieldProposals, growthProposals, marginProposals, roeProposals } from './fields/ratios';
import { figuresIn } from './figures';
import { asStated, type Proposal } from './proposals';
import type { Place } from './shapes/place';
import { survey } from './shapes/survey';
import type { Example, FieldName, Findings, Replies } from './types';
import { marketOf } from './units/market';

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
  const places: Place[][] = [];
  for (const [request, reply] of Object.entries(replies)) {
    places.push(survey(request, reply, example));
    await pause();
  }
  const figures = figuresIn(places.flat(), example);
  const prices = pricesIn(figures);
  const [code] = currenciesNear(figures, prices[0]);
  const market = marketOf(figures, prices[0], code && String(code.value));
  const currencies = currencyProposals(market);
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
    momentum6mPct: () => momentumProposals(market, replies),
    marketCap: () => marketCapProposals(market),
    debt: () => debtProposals(market),
    cashAndSecurities: () => cashProposals(market),
    impureIncome: () => incomeProposals(market).impureIncome,
    revenue: () => incomeProposals(market).revenue,
    statementCurrency: () => statementCurrencyProposals(market, currencies[0]),
    beta: () => stated('beta'),
    eps: () => epsProposals(market),
    low52: () => rangeProposals('low52', market),
    high52: () => rangeProposals('high52', market),
    dividendYieldPct: () => dividendYieldProposals(market),
  };

  const findings: Findings = {};
  const basis: Basis = {};
  for (const field of Object.keys(finders) as FieldName[]) {
    await pause();
    const finding = findingOf(field, finders[field](), replies, basis);
    if (!finding) continue;
    findings[field] = finding;
    if (field === 'currency' || field === 'targetCurrency' || field === 'cashAndSecurities')
      basis[field] = finding.choices[0]?.expression;
  }
  return findings;
}
