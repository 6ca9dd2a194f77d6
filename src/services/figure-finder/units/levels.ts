import { isNear } from '../compare';

/** A price level a hundred times off the price may be in pounds beside pence, or the other way round. */
export const levelFactor = (level: number, price: number) =>
  [100, 0.01].find((times) => isNear(level * times, price, 4));

export const isPlausibleTarget = (target: number | null, price: number) => isNear(target, price, 3);

/** Whether a level can be that end of the price's 52-week range. */
export const boundsPrice = (end: 'low52' | 'high52', level: number, price: number) =>
  isNear(level, price, 20) && (end === 'low52' ? level <= price * 1.1 : level >= price / 1.1);
