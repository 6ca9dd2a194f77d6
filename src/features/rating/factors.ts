import { MISSING, numberText, percentText, placesClearOf } from '@/utils/numberText';

import { BANDS, CAUTION_EDGES, neighbours, UNDERVALUED, type FactorBand, type FactorKey } from './bands';

export type FactorValues = Record<
  'revenueGrowthPct' | 'profitMarginPct' | 'peRatio' | 'roePct' | 'upsidePct' | 'momentum6mPct',
  number | null
>;

type FactorFacts = {
  name: string;
  /** Inside a sentence. */
  mention: string;
  /** Under a bar. */
  tag: string;
  field: keyof FactorValues;
  measures: string;
  /** A change shows its plus sign. */
  isChange?: boolean;
  /** Thresholds outside the bands that a shown value must not contradict either. */
  otherEdges?: number[];
};

export const FACTORS: Record<FactorKey, FactorFacts> = {
  revenueGrowth: {
    name: 'Revenue growth',
    mention: 'sales growth',
    tag: 'Growth',
    field: 'revenueGrowthPct',
    measures: 'How much the company’s sales changed from a year earlier.',
    isChange: true,
  },
  profitMargin: {
    name: 'Profit margin',
    mention: 'margin',
    tag: 'Margin',
    field: 'profitMarginPct',
    measures: 'The share of sales left as profit after all costs.',
    otherEdges: [CAUTION_EDGES.oneOffPct],
  },
  peRatio: {
    name: 'P/E ratio',
    mention: 'P/E',
    tag: 'P/E',
    field: 'peRatio',
    measures:
      'The share price divided by a year’s profit per share. Lower means paying less for the same profit.',
    otherEdges: [UNDERVALUED.peBelow],
  },
  roe: {
    name: 'Return on equity',
    mention: 'return on equity',
    tag: 'ROE',
    field: 'roePct',
    measures: 'A year’s profit as a share of the money that shareholders have in the company.',
    otherEdges: [CAUTION_EDGES.oneOffPct],
  },
  upside: {
    name: 'Upside to target',
    mention: 'upside',
    tag: 'Upside',
    field: 'upsidePct',
    measures: 'How far analysts’ forecast price is above or below the share price.',
    isChange: true,
    otherEdges: [0, UNDERVALUED.upsideAbove],
  },
  momentum: {
    name: '6-month momentum',
    mention: 'momentum',
    tag: 'Momentum',
    field: 'momentum6mPct',
    measures: 'How much the share price moved over the last six months.',
    isChange: true,
    otherEdges: [0],
  },
};

export function valueOf(factor: FactorKey, values: FactorValues): number | null {
  return values[FACTORS[factor].field];
}

/** Enough decimals that the shown value never contradicts its band. */
export function placesFor(factor: FactorKey, value: number): number {
  const floors = BANDS[factor].map((band) => band.floor).filter(Number.isFinite);
  return placesClearOf([...floors, ...(FACTORS[factor].otherEdges ?? [])], value);
}

export function edgeText(factor: FactorKey, edge: number): string {
  return factor === 'peRatio' ? numberText(edge) : percentText(edge);
}

export function factorValueText(
  factor: FactorKey,
  value: number | null,
  signed = FACTORS[factor].isChange,
): string {
  if (value === null) return MISSING;
  const digits = { places: placesFor(factor, value), signed };
  return factor === 'peRatio' ? numberText(value, digits) : percentText(value, digits);
}

/** A band's range in words, such as "0% to under 10%". */
export function rangeText(factor: FactorKey, band: FactorBand): string {
  const { higher, lower } = neighbours(factor, band);
  const start = lower && (band.includesFloor ? '' : 'above ') + edgeText(factor, band.floor);
  if (!higher) return start ?? '';
  const end = edgeText(factor, higher.floor);
  if (!start) return higher.includesFloor ? `below ${end}` : `${end} or below`;
  return `${start} to ${higher.includesFloor ? 'under ' : ''}${end}`;
}
