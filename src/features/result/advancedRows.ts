import type { Scan } from '@/features/saved-scans/scanRecord';
import { priceText } from '@/utils/money';
import { MISSING, numberText, percentText } from '@/utils/numberText';

const shown = (value: number | null, text: (value: number) => string) =>
  value === null ? MISSING : text(value);

export const ADVANCED_ROWS: { label: string; text: (scan: Scan) => string }[] = [
  { label: 'Beta', text: ({ advanced }) => shown(advanced.beta, (beta) => numberText(beta, { places: 2 })) },
  // No currency is shown: providers state EPS in the price's currency or the statements', and do not say which.
  {
    label: 'EPS',
    text: ({ advanced }) =>
      shown(advanced.eps, (eps) => numberText(eps, { places: Math.abs(eps) < 0.1 ? 4 : 2 })),
  },
  {
    label: '52-week range',
    text: ({ advanced: { low52, high52 }, currency }) =>
      low52 === null && high52 === null
        ? MISSING
        : [low52, high52].map((end) => shown(end, (price) => priceText(price, currency))).join(' to '),
  },
  {
    label: 'Dividend yield',
    text: ({ advanced }) => shown(advanced.dividendYieldPct, (pct) => percentText(pct, { places: 2 })),
  },
];
