import * as fc from 'fast-check';

// Crowded around the multiples of 5, where every band edge lies.
const figure = fc.oneof(
  fc.integer({ min: -6000, max: 12000 }).map((hundredths) => hundredths / 100),
  fc
    .tuple(fc.integer({ min: -4, max: 9 }), fc.constantFrom(0, 0.04, -0.04, 1e-7, -1e-7))
    .map(([step, nudge]) => step * 5 + nudge),
);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 5 });

export const anyFigures = fc.record({
  price: fc.constant(100),
  currency: fc.constant('USD'),
  analystTarget: maybe(
    fc.oneof(
      figure.map((upside) => 100 + upside),
      fc.constantFrom(0, 10, 900),
    ),
  ),
  revenueGrowthPct: maybe(figure),
  profitMarginPct: maybe(figure),
  peRatio: maybe(figure),
  roePct: maybe(figure),
  momentum6mPct: maybe(figure),
  equity: fc.constantFrom(null, 5, 5, -5),
});
