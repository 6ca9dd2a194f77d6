import { readSheet } from '@/features/figures/reading/readSheet';
import { reviewSheet } from '@/features/figures/reading/reviewSheet';

export const NOW = new Date('2026-03-10T12:00:00Z');

/** What the reader makes of a text, with the prices in dollars unless `answers` says otherwise. */
export async function read(text, answers = { currency: { text: 'USD' } }) {
  const sheet = await readSheet(Array.isArray(text) ? text.join('\n') : text, NOW);
  const review = reviewSheet(sheet, answers);
  const rows = [...review.stocks(NOW.toISOString())];
  const stocks = rows.filter(({ problem }) => !problem);
  return {
    sheet,
    ...review,
    stocks: Object.fromEntries(stocks.map(({ ticker, data }) => [ticker, data])),
    first: stocks[0]?.data,
    unread: stocks.flatMap(({ unread }) => unread),
    badRows: rows.flatMap(({ row, problem }) => (problem ? [`${row}: ${problem}`] : [])),
    asked: Object.keys(review.figures).filter((name) => review.figures[name].status === 'asked'),
  };
}
