import { judgeActivity } from '@/features/halal/activity';
import { halalAbove } from '@/features/halal/halalAbove';
import { halalToday } from '@/features/halal/halalToday';

import { scanOf } from '../support/records';

const olderPass = (labels) => ({ ...scanOf('ACME'), rulesVersion: 1, ...labels });

test.each([
  ['Shipbuilding', 'DOUBTFUL'],
  ['Other', 'UNKNOWN'],
  ['Distillers', 'NON_COMPLIANT'],
])(
  'an older pass labelled %s shows as %s, with the reason, and its record is unchanged',
  (industry, status) => {
    const scan = olderPass({ industry });
    const halal = halalToday(scan);
    expect(halal).toMatchObject({
      status,
      debtRatio: 0.12,
      reasons: [expect.stringMatching(/earlier rules/), expect.any(String)],
    });
    expect(halalAbove({ ...scan, halal })).toBeNull();
    expect(scan.halal.status).toBe('COMPLIANT');
  },
);

test('an older pass on a label that is still allowed stands, and an older refusal never becomes a pass', () => {
  const pass = olderPass();
  expect(halalToday(pass)).toBe(pass.halal);
  const refused = { ...scanOf('ACME', { industry: 'Other' }), rulesVersion: 2, industry: 'Cement' };
  expect(halalToday(refused).status).toBe('UNKNOWN');
});

describe('shipbuilders may build warships', () => {
  const findingOf = (industry, companyName = '') =>
    judgeActivity({ industry, companyName, sector: '' }).finding;

  test.each([
    'Shipbuilders',
    'Ship-building',
    'Ship Building & Allied Services',
    'Shipyards',
    'Building of ships and boats',
    'Ship Repair',
    'Marine Engineering',
  ])('%s is ambiguous', (industry) => expect(findingOf(industry)).toBe('ambiguous'));

  test.each(['Shipping', 'Ship Owners', 'Ship Brokers', 'Container Ships', 'Yachts'])(
    '%s is allowed',
    (industry) => expect(findingOf(industry)).toBe('allowed'),
  );

  test('one filed under a permitted industry is known by its name', () => {
    expect(findingOf('Industrial Machinery', 'Eastmere Shipyard Ltd')).toBe('ambiguous');
  });
});
