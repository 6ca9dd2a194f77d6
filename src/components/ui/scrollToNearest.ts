import type { ScrollView, View } from 'react-native';

import { space } from '@/constants/theme';

type Measurable = Pick<View, 'measureInWindow'>;
type Span = { top: number; bottom: number };

/** React Native's types leave out `getInnerViewRef`. */
export type Scroller = ScrollView & { getInnerViewRef: () => Measurable | null };

function spanOf(view: Measurable | null): Promise<Span> {
  return new Promise((resolve) =>
    view?.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** Scrolls as little as shows the highest of `views`; of one taller than the screen, its start. */
export async function scrollToNearest(scroller: Scroller, views: Measurable[]): Promise<void> {
  const [frame, content, spans] = await Promise.all([
    spanOf(scroller.getNativeScrollRef()),
    spanOf(scroller.getInnerViewRef()),
    Promise.all(views.map(spanOf)),
  ]);
  const [first] = spans.sort((a, b) => a.top - b.top);
  if (!first || (first.top >= frame.top && first.bottom <= frame.bottom)) return;
  const toStart = first.top - frame.top - space.md;
  const toEnd = first.bottom - frame.bottom + space.md;
  const y = frame.top - content.top + (first.top < frame.top ? toStart : Math.min(toStart, toEnd));
  // What is near the page's start shows with the title and the field above it.
  const fitsFirstScreen = first.bottom - content.top + space.md <= frame.bottom - frame.top;
  scroller.scrollTo({ y: fitsFirstScreen ? 0 : y, animated: false });
}
