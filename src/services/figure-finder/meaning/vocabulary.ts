/**
 * Financial words, one meaning to a line, its usual spelling first. Case, spaces and punctuation do not count.
 * Many name no field: they are here so that "gross margin" is known to be something else than a margin.
 */
export const SYNONYMS = `
price, prices, px, pricing
last, latest, most recent, recent, realtime, real time, live, now
current, curr, this
close, closing, closes
previous, prev, prior, yesterday, ago, last year, previous year
open, opening
high, highest, hi, max, maximum
low, lowest, lo, min, minimum
trade, trades, trading, traded, sale
quote, quotes, quoted, snapshot
regular
market, mkt
extended, premarket, postmarket, after hours, before hours, aftermarket, overnight
adjusted, adj, adjustment, split adjusted
unadjusted, unadj
change, changes, chg, return, returns, performance, perf, momentum, gain, ret
target, targets, tgt, pt
mean, average, avg, consensus
median
analyst, analysts, wall street, wall st, street, broker
estimate, estimates, estimated, est, forecast, forecasts, expected, projected, guidance, trend, outlook
forward, fwd, next, ntm, future
revenue, revenues, sales, rev, revs, revenue from contract with customer excluding assessed tax
turnover
growth, grow, gr
income, earnings, earning, profit, profits, inc, pat
loss, losses
net
margin, margins, mgn
npm, prof margin
gross
operating, operations, operation, oper, op
nonoperating
continuing, continuous
pretax, before tax, before taxes, ebt
aftertax, after taxes
pe, pe ratio, price earnings, price ttm earnings, price to earnings, price to earning, price earning
ps, price to sales, price sales, price to revenue
pb, price to book, price book, pbv, ptb
eps, earnings per share, earnings share, earning per share, net income per share, profit per share
roe, return on equity, return on average equity, return on common equity, return on shareholders equity, return com eqy, return equity
equity, equities
shareholders, shareholder, stockholders, stockholder, owners, parent, attributable
book value, book, bv, net assets
bvps
market cap, market capital, market capitalization, market capitalisation, market value, mkt cap, mcap, mar cap
capitalization, capitalisation
shares, share, shs
per share, per sh, sh
outstanding, outstand, out, issued
debt, debts, borrowings, borrowing, interest bearing debt, financial debt
short term, st
long term, lt, noncurrent
short long term, short and long term
lease, leases
obligations, obligation
portion, maturities
capital, finance
cash, cash n
equivalents, equivalent, equiv, eq, equivs
investments, investment, invest
securities, marketable securities, marketable
carrying value
interest, int
assets, asset
dividend, dividends, div, dps
yield
rate
indicated, annualized, annualised
beta
basic
diluted, dil
common
including, incl
excluding, excl
extraordinary, extra, extra items
normalized, normalised
ratio, ratios, multiple, x
total, totals, tot
other, others
company, entity, issuer, corporate, registrant, organization
security, instrument, stock
name, names
title, label
long, full, legal
short
display, disp
description, desc
sector, sectors
industry, industries
sub
group, category
classification, gics, gic, icb, trbc, naics
sic
currency, currencies, ccy, crncy, curr code
code, iso, id, key
symbol, ticker, symbols, tickers
reporting, reported, report, reports, filing, filed, financial, financials
statement, statements, income statement, income statements, balance sheet, balance sheets
time, timestamp, datetime, ts, epoch, unix, utc
date, dates, dated, as of, asof
updated, update, refreshed
end, ending, ended
start, starts, begin, begins, beginning
period, periods, timeframe, frequency, freq
fiscal
type, form
day, days, daily, today
week, weeks, weekly, wk, wks
month, months, monthly, mo, mth, mos
year, years, yearly, yr, yrs, annual, annually, fy, rfy, lfy, mry, last fiscal year
quarter, quarters, quarterly, qtr, mrq, fq, most recent quarter
trailing, ttm, ltm, trailing twelve months, last twelve months
half year, half y, half, semiannual
yoy, y y, year over year, year on year, vs prior ttm, vs ttm 1 yr ago
span, ytd, mtd, qtd, year to date, qoq, q q, quarter over quarter, quarter on quarter, cagr, all time, minute, hour
intraday
percent, percentage, pct, perc
fraction, decimal
thousands, thousand, 000s
millions, million, mln, mil, mn, mm
billions, billion, bln, bil, bn
unit, units, scale, multiplier
value, values, val, raw, amount, data, figure, reported value
formatted, fmt, text
range
flow, flows, cash flow, cashflow
peer, peers, competitors, benchmark, index, relative, similar, related
holder, holders, insider, insiders, officer, officers, executives, institutions, fund, funds, holdings, ownership
segment, segments, geographic, product, products, region
news, article, option, options, calendar, listings
exchange, country, address, city
bid, ask
volume, vol, quantity, qty
count, number, num
expense, expenses, capex, expenditure, expenditures, research, administrative, compensation
cost, costs, paid, payable, payables, payment, payments, repayment, repayments, deductions
issuance, proceeds, purchase, purchases, financing, investing, activities
non, minority, noncontrolling, deferred, unearned, restricted, accrued, comprehensive, discontinued, preferred
per
employee, employees, cycle, conversion, coverage, payout, quality, difference
rank, score, rating, deviation, surprise, volatility, moving, sma, ema
ebit, ebitda, ebitd, tax, taxes, ev, enterprise, peg, roa, roi, roic, fcf, free, tangible, float, fair, intrinsic
liabilities, liability, receivable, receivables, inventory, retained, method, zone, timezone, ex, ipo, split, splits
upside, downside, potential, distance, premium, discount, entry, buy, sell, stop, limit, strike, roce
`;

/** Words that add nothing to a name. */
export const FILLERS =
  'of, to, the, and, on, in, for, at, from, with, by, as, us gaap, gaap, ifrs full, ifrs';

export const NUMBER_WORDS: Record<string, string> = {
  one: '1',
  two: '2',
  three: '3',
  five: '5',
  six: '6',
  ten: '10',
  twelve: '12',
  fifty: '50',
  twentysix: '26',
  fiftytwo: '52',
};

/** Letters that stand for a length of time, but only beside a number. */
export const TIME_LETTERS: Record<string, string> = {
  d: 'day',
  w: 'week',
  m: 'month',
  y: 'year',
  q: 'quarter',
};

export const SPANS: Record<string, string> = {
  '1 year': 'year',
  '12 month': 'year',
  '52 week': 'year',
  '365 day': 'year',
  '6 month': 'halfyear',
  '26 week': 'halfyear',
  '180 day': 'halfyear',
  '126 day': 'halfyear',
};
