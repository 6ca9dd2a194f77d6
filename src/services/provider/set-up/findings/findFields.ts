import { figuresIn, figuresOfReply, type Figures } from '@/services/figure-finder/figures';
import { marketOf } from '@/services/figure-finder/units/market';
import { pacer } from '@/utils/pacer';
import { momentOf } from '@/utils/reportedValues';
import {
  cashProposals,
  debtProposals,
  equityProposals,
  statementCurrencyProposals,
} from '../fields/balances';
import { companyNameProposals, industryProposals } from '../fields/company';
import { currencyProposals, priceCurrencies, withoutIdleCodes } from '../fields/currency';
import { heldAgainstInterest, incomeProposals } from '../fields/income';
import { momentumProposals, seriesNote } from '../fields/momentum';
import { rangeProposals, targetCurrencyProposals, targetProposals } from '../fields/priceLevels';
import { priceProposals, pricesIn, quoteTimes } from '../fields/quote';
import { dividendYieldProposals, growthProposals, marginProposals, roeProposals } from '../fields/ratios';
import { epsProposals, marketCapProposals, peProposals } from '../fields/valuation';
import { isSingleValue, survey } from '../shapes/survey';
import { abridgedReader } from './abridge';
import { findingOf, scanValue, type Basis } from './choices';
import { asStated, earlierNumber, type Proposal } from './proposals';
import { statementDateOf, withoutOldStatements, withSummaryDate } from './statementDates';
import type { Example, FieldName, Findings, Replies } from './types';

function quoteTimeIn(figures: Figures, now: Date): Date {
  const [time] = quoteTimes(figures, pricesIn(figures)[0], now);
  return momentOf(time?.value) ?? now;
}

/**
 * Every profile field that the replies hold or that follows from them, each either sure or a question. `onNote` hears
 * why something that a reply holds could not be used.
 */
export async function findFields(
  replies: Replies,
  example: Example,
  onNote: (note: string) => void = () => {},
): Promise<Findings> {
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
  const { current, notes } = withoutOldStatements(
    found.flat(),
    quoteTimeIn(figuresIn(found.flat()), example.now),
  );
  const figures = figuresIn(withoutIdleCodes(current));
  const read = abridgedReader(
    replies,
    current.flatMap(([, { table }]) => table ?? []),
  );
  const prices = pricesIn(figures);
  const [code] = priceCurrencies(figures, prices[0]);
  const market = marketOf(figures, prices[0], code && String(code.value), earlierNumber);
  const currencies = currencyProposals(market);
  const income = incomeProposals(market);
  const stated = (concept: 'sector' | 'beta') => figures.all(concept).map((figure) => asStated(figure));

  const findings: Findings = {};
  const likeliest = () =>
    Object.fromEntries(Object.entries(findings).map(([field, { choices }]) => [field, choices[0]]));

  // A field stands after those that its reading depends on.
  const finders: Record<FieldName, () => Proposal[]> = {
    currency: () => currencies,
    price: () => priceProposals(prices),
    quotedAt: () => quoteTimes(figures, market.quote, example.now).map((time) => asStated(time)),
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
    debt: () => debtProposals(market).map((debt) => heldAgainstInterest(debt, market)),
    cashAndSecurities: () => cashProposals(market),
    impureIncome: () => income.impureIncome,
    revenue: () => income.revenue,
    statementCurrency: () => statementCurrencyProposals(market, currencies[0]),
    statementsAt: () => [statementDateOf(likeliest()) ?? []].flat(),
    beta: () => stated('beta'),
    eps: () => epsProposals(market),
    low52: () => rangeProposals('low52', market),
    high52: () => rangeProposals('high52', market),
    dividendYieldPct: () => dividendYieldProposals(market),
  };

  const basis: Basis = {};
  for (const field of Object.keys(finders) as FieldName[]) {
    const proposals = finders[field]().map((proposal) => withSummaryDate(proposal, figures));
    const finding = await findingOf(field, proposals, async (expression) => {
      await pause();
      return scanValue(field, read(expression), basis);
    });
    if (!finding) continue;
    findings[field] = finding;
    if (field === 'currency' || field === 'targetCurrency' || field === 'cashAndSecurities')
      basis[field] = read(finding.choices[0]?.expression ?? '');
  }
  const aboutSeries = findings.momentum6mPct ? undefined : seriesNote(market, replies);
  for (const note of [...notes, ...(aboutSeries ? [aboutSeries] : [])]) onNote(note);
  return findings;
}
