import type { WatchedStock } from './watchStore';

/** A change that is shown before it is stored. Applying one that is already stored changes nothing. */
export type ListEdit = { removed: string } | { order: string[] };

/** As the store does it: the tickers swap among the places they hold, and the others stay where they are. */
function reordered(stocks: WatchedStock[], order: string[]): WatchedStock[] {
  const moving = order.flatMap((ticker) => stocks.filter(({ item }) => item.ticker === ticker));
  return stocks.map((stock) => (order.includes(stock.item.ticker) && moving.shift()) || stock);
}

export function withEdit(stocks: WatchedStock[], edit: ListEdit): WatchedStock[] {
  return 'order' in edit
    ? reordered(stocks, edit.order)
    : stocks.filter(({ item }) => item.ticker !== edit.removed);
}
