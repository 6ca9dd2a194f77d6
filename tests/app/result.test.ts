import * as whyText from '@/features/rating/whyText';

import { everythingShown, open, press, screen, sees, type } from '../support/app';
import { device } from '../support/device';
import { MIDDLING } from '../support/loopbackProvider';
import { givenPremium, givenScan, rowCount, withProvider } from '../support/records';

const provider = withProvider();

describe('Result', () => {
  test('tapping a factor shows what it measures, its bands and this stock’s place', async () => {
    await open(`/result/${(await givenScan('ACME', { peRatio: 27.25 })).id}`);
    await press(/^P\/E ratio/);
    await sees(/^The share price divided by/);
    await sees('15 to 25');
    expect(await sees('This stock: 27.3')).toBeTruthy();
  });

  test('Re-scan counts, and says what changed and what would change the rating', async () => {
    const { id } = await givenScan('ACME');
    provider.stock('ACME', { ...MIDDLING, roePct: 12, profitMarginPct: 12, quotedAt: '2027-03-09' });
    await open(`/result/${id}`);
    await press('Re-scan');
    await sees('The rating changed: Strong Buy→Hold. The score went from 100 to 17.');
    await sees('P/E ratio: from 12.0 (scores +2) to 31.0 (scores 0)');
    await sees('It is no longer marked Undervalued.');
    await sees('One step from Buy');
    await sees('Momentum reaching 5% (now 1.0%)');
    await sees(/steps from Sell$/);
    await sees('Source: Loopback Data. Scanned just now.');
    await sees('Acme Widgets, scanned 10 Mar 2027, 09:00. Quoted 9 Mar 2027.');
    await press('Back');
    expect(await sees('3 of 5 free scans left today')).toBeTruthy();
  });

  test('a link to a deleted scan, or to nothing, says so', async () => {
    await open('/result/gone');
    expect(await sees(/^This scan is not saved/)).toBeTruthy();
    screen.unmount();
    await open('/nowhere');
    expect(await sees('Page not found')).toBeTruthy();
  });

  test('a damaged scan says so and can be scanned again, without being compared', async () => {
    const { id } = await givenScan('ACME');
    device.databases.get('stock-rating.db').run(`UPDATE scanRecords SET record = '{"ticker":"ACME"}'`);
    provider.stock('ACME');
    await open(`/result/${id}`);
    await sees('This saved scan is damaged and cannot be shown');
    await press('Re-scan');
    await sees('The six factors');
    expect(screen.queryByText('What changed')).toBeNull();
  });

  test('an older scan points to the newest, and an old price shows its age', async () => {
    const { id } = await givenScan('ACME');
    await givenScan('ACME', { quotedAt: '2026-12-01T00:00:00.000Z' });
    await open(`/result/${id}`);
    await press('See the newer scan');
    await sees('3 months old');
    await sees('Not Undervalued: upside and P/E pass, but the price is 3 months old.');
    expect(screen.getByRole('button', { name: '1 caution' })).toBeTruthy();
    expect(screen.queryByText('See the newer scan')).toBeNull();
  });

  test('a provider that is down is not called a lost connection', async () => {
    await open(`/result/${(await givenScan('ACME')).id}?stale=down`);
    expect(await sees('The provider is not answering – showing last saved result')).toBeTruthy();
  });

  test('a Halal change and a narrow pass show under Premium only', async () => {
    await givenScan('ACME', { debt: 700 });
    const { id } = await givenScan('ACME', { debt: 598 });
    await open(`/result/${id}`);
    await sees('Halal screening is part of Premium.');
    expect(everythingShown()).not.toMatch(/compliant|29\.9|35\.0/);
    screen.unmount();

    await givenPremium();
    await open(`/result/${id}`);
    await sees(/^The Halal verdict changed: non-compliant→compliant\. Interest-bearing debt: from 35\.0%/);
    expect(
      screen.getByLabelText(/^Interest-bearing debt: 29\.9%, near the limit.* Narrow pass\.$/),
    ).toBeTruthy();
  });

  test('a screen that crashes offers a way on, without the error’s text', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { id } = await givenScan('ACME');
    const broken = jest.spyOn(whyText, 'summaryOf').mockImplementation(() => {
      throw new TypeError('inner detail');
    });
    await open(`/result/${id}`);
    await sees(/^Something went wrong while showing this screen/);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy();
    expect(everythingShown()).not.toContain('inner detail');
    broken.mockRestore();
  });
});

describe('the method page', () => {
  test('it lists the bands and states the formula’s lean', async () => {
    await open('/method');
    await sees(/rates most large profitable companies Buy, and very few Strong Sell/);
    expect(screen.getByText('−59 to −20, counts as sell')).toBeTruthy();
    expect(screen.getByText('above 25 to 40')).toBeTruthy();
    await sees('A positive P/E beside negative earnings per share.');
    await sees(/^The line of business passes only when/);
  });

  test('typed figures are rated, an ambiguous one is asked about, and nothing is saved', async () => {
    await open('/method?start=try');
    await type('Price', '1,234');
    await press('Rate these figures');
    await sees(/^Does 1,234 mean 1234 or 1\.234/);
    const figures = {
      Price: '3,00',
      'Analyst target': '$3.30',
      'Revenue growth (%)': '-12 %',
      'P/E ratio': '١٤x',
      'Profit margin (%)': 'N/A',
    };
    for (const [label, text] of Object.entries(figures)) await type(label, text);
    await sees('(−2 + 2 + 1) ÷ 3 × 50 = 17');
    expect([await rowCount('scans'), await rowCount('usage')]).toEqual([0, 0]);
  });
});
