const SIGNIFICANT_DIGITS = 13;
const PERCENT_PLACES = 9;

/** Without what binary arithmetic leaves in the last digits: 3.6000000000000005 is 3.6. */
export function withoutNoise(value: number): number {
  // Adding 0 turns −0 into 0.
  return (Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGITS))) + 0;
}

/** A figure as it arrives. A percent is often a difference, whose noise reaches further: (0.3 / 0.1 − 3) × 100 is 0. */
export function arrivingFigure(field: string, value: number): number {
  return withoutNoise(field.endsWith('Pct') ? Number(value.toFixed(PERCENT_PLACES)) : value);
}
