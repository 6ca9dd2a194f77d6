import { GlyphButton } from '@/components/ui/Button';

import type { WatchedStock } from '../watchStore';

type Props = {
  stock: WatchedStock;
  shown: WatchedStock[];
  /** Absent under a sort other than the user's own. */
  onReorder?: (stocks: WatchedStock[]) => void;
  onRemove: (ticker: string) => void;
};

function movedTo<T>(items: T[], from: number, to: number): T[] {
  const rest = items.filter((_item, index) => index !== from);
  return [...rest.slice(0, to), ...items.slice(from, from + 1), ...rest.slice(to)];
}

/** What dragging and swiping do, for keyboards and screen readers. */
export function EditButtons({
  stock: {
    item: { ticker },
  },
  shown,
  onReorder,
  onRemove,
}: Props) {
  const index = shown.findIndex(({ item }) => item.ticker === ticker);
  const moveTo = (to: number) => to >= 0 && to < shown.length && onReorder?.(movedTo(shown, index, to));
  return (
    <>
      {onReorder && (
        <>
          <GlyphButton label={`Move ${ticker} up`} icon="up" onPress={() => moveTo(index - 1)} />
          <GlyphButton label={`Move ${ticker} down`} icon="down" onPress={() => moveTo(index + 1)} />
        </>
      )}
      <GlyphButton
        label={`Remove ${ticker}`}
        icon="delete"
        tone="negative"
        onPress={() => onRemove(ticker)}
      />
    </>
  );
}
