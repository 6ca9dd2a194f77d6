import * as fc from 'fast-check';

import { activityReason, judgeActivity } from '@/features/halal/activity';
import { AMBIGUOUS, EXCLUDED, HARMLESS } from '@/features/halal/vocabulary/concerns';
import { PERMITTED } from '@/features/halal/vocabulary/permitted';
import { spellOut } from '@/features/halal/vocabulary/phrases';
import { BROAD, SUPPORTING } from '@/features/halal/vocabulary/supporting';

const judged = (industry, others = {}) =>
  judgeActivity({ companyName: 'Acme', sector: '', industry, ...others });
const finding = (industry, others = {}) => judged(industry, others).finding;
const reasons = (industry, others = {}) => activityReason(judged(industry, others));
const listed = (labels) => labels.trim().split(/\s*[|\n]\s*/);

// Model-labelled.
describe.each([
  [
    'excluded',
    `Savings BANKS | insurance–marine | Non-Life Insurance | Life Assurance | Building Societies | Life/Health
     Property-Casualty | Craft Brewers | Wine/Spirits | Distillers | Sugar & Distilleries | Cigars
     Smokeless products | Electronic Cigarettes | Online Betting | Sports Books | Slot Machines | Hog Farming
     Adult Entertainment | Small Arms & Ordnance | Alcoholic and Non-Alcoholic Beverages | Power & Banks
     Insurance (except marine) | Paper except newsprint, Tobacco | ＴＯＢＡＣＣＯ | casinos_and_resorts`,
  ],
  [
    'ambiguous',
    `Defence Electronics | Armoured Vehicles | Video Games | Gaming | Gaming Software | Packaged Foods | Grocers
     Beverages | Budget Hotels | Consumer Lending | Gold Loans | Auto Leasing | Security Dealers | Fire & Marine
     Health Maintenance Organizations | Food, Beverage & Tobacco | Food and Tobacco | Islamic Banking
     Rolling Papers | Medical Cannabis | Cable & Satellite | Adult Products | Real Estate Investment Trusts
     Medical Aid | Online Trading Technology | Hard Tea | Marine & Aviation | Marine, Aviation and Transport
     Vehicle Service Contracts | Appliance Warranties`,
  ],
  [
    'allowed',
    `Non-Alcoholic Beverages | Beverages – Non Alcoholic | Beverages (Nonalcoholic) | Soft Drinks | Adult Education
     Twine & Rope | Embankment Works | Wind Farms | Blood Banks | Sponge and Pig Iron | Steel Bars | Fish Farming
     Vehicles (no weapons) | Chemicals, excluding explosives | Textile Spinning | Tyres &amp; Tubes | 3674 Chips
     Non-Ferrous Metals | Children’s Clothing | Consumer Goods: Footwear | Industrials - Pumps | Office REITs
     Wireless Communication Services | Information & Communication Technology | Security Systems | Refineries
     Steel Products | Home Décor | Fruit Drinks | 3D Printers | Sea-Borne Tankers | Motors | Motor Trade
     Motor Homes | Motor Components | Electric Motor Manufacturing`,
  ],
  [
    'unknown',
    `N/A | - | 6022 | Others | Not Available | None | Services | Products & Services | Manufacturing
     Consumer Staples | Capital Goods | Conglomerates | Holding Companies | Specialty Stores | REITs
     Communication Services | Personal and Household Goods | Retail & Logistics | Steel and Others
     Consumer Products, Chemicals | Services (except software) | Non-Technology | Technology Holdings | Steel Holdings
     銀行 | Табак | تأمين | 酒 Technology | Tabac | Brauereien | Seguros de Auto | Industrie du Tabac
     Transport et Armement | Bier & Water | Télécommunications | Auto Title Services | Leaf Processing
     Motor | Commercial Motor | Home & Auto | constructor | __proto__`,
  ],
])('industries that are %s', (expected, labels) => {
  test('as providers write them', () => {
    expect(listed(labels).filter((label) => finding(label) !== expected)).toEqual([]);
  });
});

test.each([
  'First Islamic',
  'Dune TAKAFUL Co',
  'Bank Islam Selat',
  'PT Asuransi Mentari Syariah',
  'Oasis Shari’ah Bank',
  "Oasis Shari'a Bank",
  'Oasis Sharīʿah Bank',
  'Padma Islami Bank',
])('the bank or insurer %s is ambiguous, but the name excuses nothing else', (companyName) => {
  expect(finding('Banks', { companyName })).toBe('ambiguous');
  expect(finding('Insurance', { companyName })).toBe('ambiguous');
  expect(finding('Banks & Brewers', { companyName })).toBe('excluded');
  expect(finding('', { companyName, sector: 'Banks' })).toBe('unknown');
});

test('a name that only begins like an Islamic one is a conventional bank', () => {
  expect(finding('Banks', { companyName: 'Islamabad Commercial' })).toBe('excluded');
});

test.each([
  ['Northgate Breweries Ltd', 'ambiguous'],
  ['Cervecería del Lago', 'ambiguous'],
  ['Tern Bancorp', 'ambiguous'],
  ['Kestrel Defence Systems', 'ambiguous'],
  ['Spirit Glassworks', 'allowed'],
  ['Arm & Lever', 'allowed'],
  ['Bankside Pigments', 'allowed'],
  ['Delta Pig Iron', 'allowed'],
  ['Orchard Foods & Hotels', 'allowed'],
])('a permitted industry under the name %s is %s', (companyName, expected) => {
  expect(finding('Glass', { companyName })).toBe(expected);
});

test.each([
  ['Data Services', 'Financials', 'ambiguous'],
  ['Paper', 'Tobacco', 'ambiguous'],
  ['Sensors', 'Aerospace & Defence', 'ambiguous'],
  ['Soft Drinks', 'Food, Beverage & Tobacco', 'allowed'],
  ['Footwear', 'Consumer', 'allowed'],
  ['', 'Tobacco', 'excluded'],
  ['Lainnya', 'Insurance', 'excluded'],
  ['', 'Food, Beverage & Tobacco', 'unknown'],
  ['', 'Financials', 'unknown'],
  ['', 'Technology', 'unknown'],
])('the industry "%s" in the sector "%s" is %s', (industry, sector, expected) => {
  expect(finding(industry, { sector })).toBe(expected);
});

test('a reason says which label decided', () => {
  expect(reasons('Cigars')).toEqual(['The industry is an excluded one: tobacco.']);
  expect(reasons('', { sector: 'Cigars' })).toEqual(['The sector is an excluded one: tobacco.']);
  expect(reasons('Paper', { sector: 'Finance' })[0]).toMatch(
    /this sector can involve interest-based finance/,
  );
  expect(reasons('Paper', { companyName: 'Acme Casinos' })[0]).toMatch(/name suggests gambling/);
  expect(reasons('Paper')).toEqual([]);
});

test('an unrecognised label is quoted on one short line, and an empty value is not', () => {
  expect(reasons(' Barang\n Konsumsi ')[0]).toContain('“Barang Konsumsi”');
  expect(reasons('🏭'.repeat(5000))[0]).toContain(`“${'🏭'.repeat(80)}…”`);
  for (const empty of ['', ' ', 'NaN', 'null', 'undefined']) {
    expect(reasons(empty)).toEqual([
      'No industry was reported, so the line of business could not be checked.',
    ]);
  }
});

describe('the vocabulary', () => {
  // The plural of "security" is another word, and a financial one.
  const permitted = spellOut([...Object.values(PERMITTED), HARMLESS].join()).filter(
    (phrase) => !phrase.endsWith('securities'),
  );
  const supporting = spellOut(Object.values(SUPPORTING).join());
  const phrasesOf = (concerns) => concerns.flatMap(({ phrases }) => spellOut(phrases));
  const [excluded, ambiguous] = [phrasesOf(EXCLUDED), phrasesOf(AMBIGUOUS)];

  const oneOf = (phrases) => fc.nat(phrases.length - 1).map((index) => phrases[index]);
  const itemBreak = fc.constantFrom(' & ', ', ', '/', ' and ', '; ');
  const foreignWord = fc.oneof(
    fc.stringMatching(/^[a-z]{0,4}qz[a-z]{0,4}$/),
    fc.stringMatching(/^[а-я一-龥]{1,6}$/),
  );
  const beside = (other, gap) =>
    fc
      .tuple(oneOf(permitted), gap, other, fc.boolean())
      .map(([first, between, second, swap]) => (swap ? [second, first] : [first, second]).join(between));
  const always = (labels, check) => fc.assert(fc.property(labels, check), { numRuns: 1000 });

  test('every entry has the finding of its list', () => {
    const strays = (phrases, expected) => phrases.filter((phrase) => finding(phrase) !== expected);
    expect(strays(excluded, 'excluded')).toEqual([]);
    expect(strays(ambiguous, 'ambiguous')).toEqual([]);
    expect(strays(spellOut(BROAD), 'unknown')).toEqual([]);
    expect(strays(permitted, 'allowed')).toEqual([]);
  });

  test('property: a permitted business never carries an excluded or ambiguous one through', () => {
    always(beside(oneOf([...excluded, ...ambiguous]), itemBreak), (label) => {
      expect(['excluded', 'ambiguous']).toContain(finding(label));
    });
  });

  test('property: a permitted business never carries an unrecognised word or a broad sector through', () => {
    const labels = fc.oneof(
      beside(foreignWord, fc.oneof(itemBreak, fc.constantFrom(' ', '-'))),
      beside(oneOf(spellOut(BROAD)), itemBreak),
    );
    always(labels, (label) => finding(label) !== 'allowed');
  });

  test('property: supporting words alone are no evidence', () => {
    const alone = supporting.filter((word) => !permitted.includes(word) && !word.startsWith('&'));
    always(fc.array(oneOf(alone), { maxLength: 4 }), (words) => finding(words.join(', ')) !== 'allowed');
  });

  test('property: case, dashes and spacing change nothing', () => {
    const dash = fc.constantFrom('-', '—', ' – ', '_', '  ', '\u00a0', ': ');
    always(fc.tuple(oneOf([...permitted, ...excluded, ...ambiguous]), dash), ([label, gap]) => {
      expect(finding(` ${label.toUpperCase().replaceAll(' ', gap)} `)).toBe(finding(label));
    });
  });

  test('property: no name or sector, whatever its text, makes an industry pass', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), oneOf(permitted), oneOf(excluded));
    always(fc.record({ industry: text, sector: text, companyName: text }), (labels) => {
      const activity = judgeActivity(labels);
      expect(activityReason(activity)).toHaveLength(activity.finding === 'allowed' ? 0 : 1);
      if (activity.finding === 'allowed') expect(finding(labels.industry)).toBe('allowed');
    });
  });
});
