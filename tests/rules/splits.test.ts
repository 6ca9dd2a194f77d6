import * as fc from 'fast-check';

import { readAlerts } from '@/features/alerts/alertStore';
import { readBannerAlerts } from '@/features/alerts/dueAlerts';
import { readHoldings } from '@/features/portfolio/holdingStore';
import { gainText, leftOutText, totalsOf, valueHolding } from '@/features/portfolio/valuation';
import { recordQuote } from '@/features/prices/recordQuote';
import { jumpAfter } from '@/features/splits/priceJump';
import { lotAfter, readSplit } from '@/features/splits/split';
import { dismissJump, readPosition, recordSplit } from '@/features/splits/splitStore';
import { changesOf } from '@/features/splits/splitText';
import { change } from '@/services/database/database';
import { Decimal } from '@/utils/decimal';
import { DAY_MS, localDay } from '@/utils/time';

import { clock } from '../support/clock';
import { device } from '../support/device';
import { givenAlert, givenHolding, givenPremium, givenScan } from '../support/records';

const FOUR_FOR_ONE = { newShares: '4', oldShares: '1' };

const quote = (price, rest = {}) =>
  recordQuote('ACME', Promise.resolve({ price, currency: 'USD', quotedAt: null, ...rest }));

async function gains() {
  return (await readHoldings()).map((holding) => {
    const valuation = valueHolding(holding);
    return valuation && gainText(valuation, holding.currency);
  });
}

async function recordLikely(split) {
  const changes = changesOf(await readPosition('ACME'), split).filter(({ isLikely }) => isLikely);
  await recordSplit(
    'ACME',
    split,
    changes.map(({ id }) => id),
  );
}

describe('10 shares bought at 100 and last seen at 120', () => {
  beforeEach(async () => {
    await givenPremium();
    await givenHolding();
    await quote(120);
  });

  test.each([
    [216, null],
    [215.99, '+1,159.90 (+115.99%)'],
    [66.66, null],
    [66.67, '−333.30 (−33.33%)'],
  ])('at %d the gain is %s', async (price, gain) => {
    await quote(price);
    expect(await gains()).toEqual([gain]);
  });

  test('the gain stays withheld on later days, from the total too, until the split is recorded', async () => {
    await givenScan('OTHER', { price: 110 });
    await givenHolding({ ticker: 'OTHER' });
    await quote(30);
    clock.pass(DAY_MS);
    await quote(31);
    const [total] = totalsOf(await readHoldings());
    expect([gainText(total.valuation, 'USD'), leftOutText(total)]).toEqual([
      '+100.00 (+10%)',
      'Leaves out 1 holding that may have split.',
    ]);
    await recordLikely(FOUR_FOR_ONE);
    expect(await readHoldings()).toMatchObject([{ shares: '40', avgCost: '2500' }, { shares: '10' }]);
    expect(await gains()).toEqual(['+240.00 (+24%)', '+100.00 (+10%)']);
  });

  test('a reverse split shows no false gain', async () => {
    await quote(1100);
    expect(await gains()).toEqual([null]);
    await recordLikely({ newShares: '1', oldShares: '10' });
    expect(await gains()).toEqual(['+100.00 (+10%)']);
  });

  test('once the user says that there was none, the loss shows and is not asked about again', async () => {
    await quote(30);
    await dismissJump('ACME');
    await quote(29);
    expect(await gains()).toEqual(['−710.00 (−71%)']);
  });

  test('one wrong quote leaves no question once the price is back', async () => {
    await quote(1.2);
    await quote(121);
    expect(await gains()).toEqual(['+210.00 (+21%)']);
  });

  test('a price in another currency is no jump', async () => {
    await quote(18_000, { currency: 'JPY' });
    expect((await readPosition('ACME')).jump).toBeNull();
  });

  test('what is bought or set after the jump keeps its gain, and is not scaled', async () => {
    await quote(30);
    clock.pass(DAY_MS);
    await givenHolding({ avgCost: '2500', boughtOn: localDay(clock.now()) });
    await givenAlert({ target: '40' });
    expect(await gains()).toEqual([null, '+50.00 (+20%)']);
    await recordLikely(FOUR_FOR_ONE);
    expect((await readHoldings()).map(({ shares }) => shares)).toEqual(['40', '10']);
    expect(await readAlerts()).toMatchObject([{ target: '40' }]);
  });

  test('an alert met by the jump fires and names it, and the split scales it and arms it again', async () => {
    device.permission = 'granted';
    await givenAlert({ target: '110' });
    await quote(120);
    await givenAlert({ direction: 'BELOW', target: '90' });
    await givenAlert({ target: '150' });
    await quote(30);
    expect(device.notified.map((sent) => JSON.stringify(sent).includes('split'))).toEqual([false, true]);
    expect(JSON.stringify(device.notified[1])).toContain(
      'The price went from $120.00 to $30.00, which may be a split.',
    );
    await recordLikely(FOUR_FOR_ONE);
    await quote(30);
    expect(await readAlerts()).toMatchObject([
      { target: '37.5', state: 'ACTIVE' },
      { target: '22.5', state: 'ACTIVE', triggeredAt: null, jumpedFrom: null },
      { target: '27.5', state: 'TRIGGERED', triggeredPrice: 30 },
    ]);
    expect(device.notified).toHaveLength(2);
  });

  test('the banner of an alert that the jump set off goes when the split is recorded', async () => {
    await givenAlert({ direction: 'BELOW', target: '90' });
    await quote(30);
    expect(await readBannerAlerts()).toMatchObject([{ jumpedFrom: 120 }]);
    await recordLikely(FOUR_FOR_ONE);
    expect(await readBannerAlerts()).toEqual([]);
  });

  test('a split recorded before its price arrives hides the old price, and the new one is no jump', async () => {
    await givenScan('ACME', { price: 120 });
    await recordLikely(FOUR_FOR_ONE);
    expect(await readHoldings()).toMatchObject([{ shares: '40', lastPrice: null }]);
    await quote(30);
    expect(await gains()).toEqual(['+200.00 (+20%)']);
  });

  test('a split that fails part-way changes nothing', async () => {
    await givenAlert();
    await quote(30);
    await change("CREATE TRIGGER failing BEFORE UPDATE ON alerts BEGIN SELECT RAISE(ABORT, 'full'); END");
    await expect(recordLikely(FOUR_FOR_ONE)).rejects.toThrow();
    expect(await readHoldings()).toMatchObject([{ shares: '10', lastPrice: { jump: { jumpedFrom: 120 } } }]);
  });
});

test('a first quote is compared with the scan from before the holding, even once a new scan is saved', async () => {
  await givenScan('ACME', { price: 120 });
  await givenHolding();
  await givenScan('ACME', { price: 30 });
  await quote(30);
  expect(await gains()).toEqual([null]);
});

test.each([
  ['2', '2', null, /must differ/],
  ['0', '1', null, /above 0/],
  ['100000', '1', null, /10,000 times/],
  ['1', '4', { jumpedFrom: 120, jumpedTo: 30 }, /price fell/],
  ['10', '1', { jumpedFrom: 1, jumpedTo: 10 }, /price rose/],
])('%s for %s after %j is refused', (newShares, oldShares, jump, message) =>
  expect(readSplit({ newShares, oldShares }, jump).newShares.problem).toMatch(message),
);

test('property: a split keeps a holding’s whole cost, to the cent', () => {
  const count = fc.integer({ min: 1, max: 200 }).map(String);
  const digits = fc.integer({ min: 1, max: 1e6 });
  fc.assert(
    fc.property(digits, digits, count, count, (hundredths, cents, newShares, oldShares) => {
      const lot = { shares: Decimal(hundredths).div(100).toFixed(), avgCost: String(cents) };
      const after = lotAfter(lot, { newShares, oldShares });
      const drift = Decimal(after.shares).times(after.avgCost).minus(Decimal(lot.shares).times(lot.avgCost));
      expect(drift.abs().toNumber()).toBeLessThan(0.5);
    }),
  );
});

test('property: a jump stands only between prices at least 1.8 times apart, and ordinary moves never end it', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 2 }), (prices) => {
      const isFar = (a, b) => Math.max(a, b) * 10 >= Math.min(a, b) * 18;
      let jump = null;
      for (let i = 1; i < prices.length; i += 1) {
        const next = jumpAfter(jump, prices[i - 1], prices[i], 'now');
        if (!isFar(prices[i - 1], prices[i])) expect(next).toBe(jump);
        else if (!jump) expect(next).toMatchObject({ jumpedFrom: prices[i - 1], jumpedTo: prices[i] });
        if (next) expect(isFar(next.jumpedFrom, next.jumpedTo)).toBe(true);
        jump = next;
      }
    }),
  );
});
