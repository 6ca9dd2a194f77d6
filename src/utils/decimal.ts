import { Big } from 'big.js';

/** Exact decimal arithmetic. Division keeps 40 places, and halves round away from zero. */
export const Decimal = Big();
Decimal.DP = 40;

export type Exact = Big;
export type Numeric = Exact | number | string;
