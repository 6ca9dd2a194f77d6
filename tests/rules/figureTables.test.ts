import { choicesIn, reviewSheet, stillValid } from '@/features/figures/reading/reviewSheet';

import { read } from '../support/sheets';

const withColumn = (heading, ...cells) =>
  read([`Ticker\tPrice\t${heading}`, ...cells.map((cell, at) => `T${at}\t40\t${cell}`)]);
const many = (count, rowAt) => Array.from({ length: count }, (_, at) => rowAt(at));

describe('headings', () => {
  test.each([
    ['Avg. Price Target', '50', { analystTarget: 50 }],
    ['targetMeanPrice', '50', { analystTarget: 50 }],
    ['P/E (x)', '12.5', { peRatio: 12.5 }],
    ['Price to earnings ratio, Trailing 12 months', '12.5x', { peRatio: 12.5 }],
    ['Sales Y/Y TTM', '(4.2%)', { revenueGrowthPct: -4.2 }],
    ['Quarterly Revenue Growth (yoy)', '−4.2 %', { revenueGrowthPct: -4.2 }],
    ['net_margin_pct', '12.5', { profitMarginPct: 12.5 }],
    ['Price Performance (26 Weeks)', '+8%', { momentum6mPct: 8 }],
    ['Market Cap ($M)', '1,250.5', { marketCap: 1_250_500_000 }],
    ['market_cap_usd_bn', '1.25', { marketCap: 1_250_000_000 }],
    ['Total debt (000s)', '1200', { debt: 1_200_000 }],
    ['Revenue', '3.2 bn', { revenue: 3_200_000_000 }],
    ['52 Week Range', '31.10 - 44.00', { low52: 31.1, high52: 44 }],
    ['52W High / Low', '44.00 - 31.10', { low52: 31.1, high52: 44 }],
    ['Price Target', '50.00 (+25%)', { analystTarget: 50 }],
  ])('%s over %s', async (heading, cell, figures) => {
    expect((await withColumn(heading, cell)).first).toMatchObject(figures);
  });

  test.each([
    ['Forward P/E', '15'],
    ['P/E 2027E', '15'],
    ['Industry P/E', '15'],
    ['P/E (current year)', '15'],
    ['Gross Margin', '45%'],
    ['Net margin, 5Y avg', '12%'],
    ['Net margin (MRQ)', '12%'],
    ['ROIC', '12%'],
    ['Sales growth past 5 years', '12%'],
    ['Sales Growth Quarter Over Quarter', '12%'],
    ['Revenue growth this year', '12%'],
    ['Performance (Quarter)', '12%'],
    ['1Y Return', '12%'],
    ['6M change', '3.5'],
    ['52-Week High', '-12%'],
    ['52-Week High', '-0.12'],
    ['Target', '25%'],
    ['Target/Price', '1.2'],
    ['Target High', '60'],
    ['Net Debt', '2B'],
    ['Long-term debt', '2B'],
    ['Cash/sh', '2.5'],
    ['Market Value', '$12.5K'],
    ['Revenue (quarter)', '2B'],
  ])('%s over %s is not taken', async (heading, cell) => {
    const { first } = await withColumn(heading, cell);
    expect(Object.keys(first).filter((name) => typeof first[name] === 'number')).toEqual(['price']);
  });

  test('the trailing figure comes before a year’s, and two that disagree are asked about', async () => {
    const periods = await read(['Ticker,Price,ROE (FY),ROE (TTM)', 'AA,40,11%,14%']);
    expect(periods.first.roePct).toBe(14);
    const rivals = await read(['Ticker,Price,P/E,P/E', 'AA,40,11,14']);
    expect(rivals.figures.peRatio.choices.map(({ value }) => value)).toEqual([11, 14]);
    expect(rivals.first.peRatio).toBeNull();
  });

  test('a group’s heading can make a column a forecast', async () => {
    const { first, asked } = await read([',,Reported,Estimates', 'Ticker,Price,ROE,P/E', 'AA,40,11%,14']);
    expect(first).toMatchObject({ roePct: 11, peRatio: null });
    expect(asked).toEqual(['peRatio']);
  });

  test('units can stand in a second line of headings, or in a column of their own', async () => {
    const under = await read(['Ticker,Price,ROE,Revenue', ',EUR,%,millions', 'AA,40,11,250'], {});
    expect(under.first).toMatchObject({ currency: 'EUR', roePct: 11, revenue: 250e6 });
    const beside = await read(['Ticker,Price,Revenue,Unit', 'AA,40,250,millions', 'BB,9,250,thousands']);
    expect([beside.stocks.AA.revenue, beside.stocks.BB.revenue]).toEqual([250e6, 250e3]);
  });

  test('a title can give the unit of every amount', async () => {
    const { first } = await read(
      ['Amounts in USD millions', 'Ticker,Price,Total debt,Revenue', 'AA,40,90,250'],
      {},
    );
    expect(first).toMatchObject({ price: 40, currency: 'USD', debt: 90e6, revenue: 250e6 });
  });

  test('stocks can stand in columns, and tickers under no heading', async () => {
    const turned = await read([',AA,BB', 'Price,10,20', 'P/E,12,14', 'ROE,10%,12%']);
    expect(turned.stocks.BB).toMatchObject({ price: 20, peRatio: 14, roePct: 12 });
    const unnamed = await read([',currentPrice,trailingPE', 'AA,10,12', 'BB,20,14']);
    expect(Object.keys(unnamed.stocks)).toEqual(['AA', 'BB']);
  });
});

describe('percents and fractions', () => {
  const BARE = ['ticker,price,net_margin,roe', 'AA,40,0.12,0.31', 'BB,20,-0.05,0.08'];

  test('bare numbers that nothing confirms are asked about, and one answer serves both', async () => {
    const { sheet, first, asked, figures } = await read(BARE);
    expect(asked).toEqual(['profitMarginPct', 'roePct']);
    expect(first).toMatchObject({ profitMarginPct: null, roePct: null });
    const [fractions, percents] = figures.profitMarginPct.choices;
    expect([fractions.value, percents.value]).toEqual([12, 0.12]);
    expect(reviewSheet(sheet, { profitMarginPct: fractions.answer }).figures.roePct.chosen.value).toBe(31);
    expect(reviewSheet(sheet, { profitMarginPct: percents.answer }).figures.roePct.status).toBe('asked');
  });

  test('other figures settle a column once, also for a row whose number is large', async () => {
    const { stocks } = await read([
      'symbol,currentPrice,profitMargins,revenueGrowth,netIncomeToCommon,totalRevenue',
      'AA,40,0.12,0.05,120,1000',
      'BB,20,0.2,-0.1,100,500',
      'CC,5,-24.5,12.3,,',
    ]);
    expect(stocks.AA).toMatchObject({ profitMarginPct: 12, revenueGrowthPct: 5 });
    expect(stocks.CC).toMatchObject({ profitMarginPct: -2450, revenueGrowthPct: 1230 });
  });

  test('a column that is not written like the confirmed one is asked about', async () => {
    const { asked, first } = await read([
      'symbol,price,profitMargin,revenueGrowth,netIncome,revenue',
      'AA,40,0.12,0.9,120M,1B',
      'BB,20,0.2,14,100M,500M',
      'CC,20,0.2,-7,100M,500M',
    ]);
    expect(first.profitMarginPct).toBe(12);
    expect(asked).toEqual(['revenueGrowthPct']);
  });

  test('the market value, P/E and revenue confirm a margin', async () => {
    const { first } = await read(['Ticker,Price,Market cap,P/E,Revenue,Net margin', 'AA,40,24B,20,10B,0.12']);
    expect(first.profitMarginPct).toBe(12);
  });

  test('a heading’s % over fractions is not believed', async () => {
    expect((await withColumn('ROE %', '0.12', '0.31', '0.05')).asked).toEqual(['roePct']);
  });

  test('a bare number among percentages is named, not guessed', async () => {
    const { stocks, unread } = await withColumn('ROE', '12%', '8%', '9%', '0.31', '0');
    expect([stocks.T3.roePct, stocks.T4.roePct]).toEqual([null, 0]);
    expect(unread).toEqual(['“0.31” under “ROE” is not a clear number of that kind.']);
  });

  test('a large table with no minus sign at all may have lost them', async () => {
    const table = (sign) => [
      'Ticker,Price,ROE,Change,Perf Week,Perf Half Y',
      ...many(40, (at) => `T${at},40,9%,${at % 2 ? sign : ''}1%,2%,7%`),
    ];
    expect((await read(table(''))).asked).toEqual(['roePct', 'momentum6mPct']);
    expect((await read(table('-'))).asked).toEqual([]);
  });
});

describe('amounts and decimal marks', () => {
  test('a market value is confirmed by the shares, and otherwise asked about', async () => {
    expect(
      (await read(['Ticker,Price,Market Cap,Shares Outstanding', 'AA,40,8000,200M'])).first.marketCap,
    ).toBe(8e9);
    const { asked, figures } = await withColumn('Market Cap', '8000', '52000');
    expect(asked).toEqual(['marketCap']);
    expect(figures.marketCap.choices[0]).toMatchObject({ value: 8e9, unit: 'in millions' });
  });

  test('other cells tell what “1,234” means, and otherwise the user does', async () => {
    expect((await read(['Ticker;Price;P/E', 'AA;1,234;12,5'])).first.price).toBe(1.234);
    expect((await read(['Ticker;Price;P/E', 'AA;1,234;12.5'])).first.price).toBe(1234);
    expect((await read(['Ticker;Price;P/E', 'AA;1.234;12,5'])).first.price).toBe(1234);
    const { figures, problem } = await read(['Ticker;Price;P/E', 'AA;1,234;12']);
    expect(figures.price.choices.map(({ value }) => value)).toEqual([1234, 1.234]);
    expect(problem).toMatch(/price is not certain/);
  });

  test.each(['', '-', '—', 'N/A', '#DIV/0!', 'NaN', 'n.m.', 'Infinity'])('“%s” is missing', async (cell) => {
    const { stocks, unread } = await withColumn('P/E', '12', cell);
    expect(stocks.T1.peRatio).toBeNull();
    expect(unread).toEqual([]);
  });
});

describe('currencies', () => {
  test('none is assumed', async () => {
    const { problem, stocks } = await read(['Ticker,Price', 'AA,40'], {});
    expect(problem).toMatch(/currency is not certain/);
    expect(stocks).toEqual({});
  });

  test('“$” is the US dollar only for US tickers, or until the user says otherwise', async () => {
    expect((await read(['Ticker,Price', 'AA,$40'], {})).first.currency).toBe('USD');
    expect((await read(['Ticker,Price', 'AA.TO,$40'], {})).asked).toEqual(['currency']);
    expect((await read(['Ticker,Price', 'AA,$40'], { currency: { text: 'CAD' } })).first.currency).toBe(
      'CAD',
    );
    expect((await read(['Ticker,Price', 'AA,€40'])).badRows).toEqual([
      '2: AA has a price marked €, which is not USD.',
    ]);
  });

  test('each row has its own, and pence become pounds', async () => {
    const { stocks } = await read(
      [
        'Ticker,Currency,Price,Target,52W High',
        'AA.L,GBp,250,300,310',
        'BB.PA,eur.,40,50,45',
        'CC.L,GBP,250p,£3.10,',
      ],
      {},
    );
    expect(stocks['AA.L']).toMatchObject({ currency: 'GBP', price: 2.5, analystTarget: 3, high52: 3.1 });
    expect(stocks['BB.PA']).toMatchObject({ currency: 'EUR', price: 40, targetCurrency: 'EUR' });
    expect(stocks['CC.L']).toMatchObject({ currency: 'GBP', price: 2.5, analystTarget: 3.1 });
  });

  test('unmarked targets in pounds beside prices in pence are asked about', async () => {
    const { figures } = await read(['Ticker,Price (p),Target', 'AA.L,250,3.1'], {});
    expect(figures.analystTarget).toMatchObject({
      status: 'asked',
      choices: [{ value: 310 }, { value: 3.1 }],
    });
  });

  test('a figure in another currency than the price is never set against it', async () => {
    const { first, unread } = await read(
      [
        'Symbol,Price,Price - Currency,Target price,Target price - Currency,Market cap,Market cap - Currency',
        'AA.DE,40,EUR,50,USD,9B,USD',
      ],
      {},
    );
    expect(first).toMatchObject({ currency: 'EUR', targetCurrency: 'USD', marketCap: null });
    expect(unread).toEqual(['“9B” under “Market cap” is in USD, and the price in EUR.']);
  });

  test('the statements’ currency is read or asked, never taken from the price', async () => {
    const table = ['Ticker,Price,Total debt', 'AA,$40,2B'];
    const { first, figures } = await read(table, {});
    expect(first.statementCurrency).toBeNull();
    const answered = await read(table, { statementCurrency: figures.statementCurrency.choices[0].answer });
    expect(answered.first.statementCurrency).toBe('USD');
    expect((await read(['Ticker,Price,Total debt', 'AA,$40,€2B'], {})).first.statementCurrency).toBe('EUR');
    const stated = await read(['Ticker,Price,totalDebt,financialCurrency', 'AA,$40,2B,TWD'], {});
    expect(stated.first.statementCurrency).toBe('TWD');
  });
});

describe('rows', () => {
  test('a bad row is named, and the others go on', async () => {
    const { stocks, badRows } = await read([
      'Ticker,Name,Price,P/E',
      ...many(8, (at) => `T${at},Works,40.5,12`),
      'BB,Works, Inc.,40,',
      'CC,Works,,12',
      'DD,Works,soon,12',
      'FERN.DEMO,Works,40,12',
      'Total,,162,',
      'Ticker,Name,Price,P/E',
      'BRK B,Works,40,12',
      'Source: an export',
    ]);
    expect(Object.keys(stocks).slice(7)).toEqual(['T7', 'BRK.B']);
    expect(badRows).toEqual([
      '10: Its cells do not line up with the headings.',
      '11: CC has no price.',
      '12: DD has “soon” for its price, which is not a clear number above 0.',
      expect.stringMatching(/^13: FERN.DEMO is a sample/),
      '14: “Total”: Not a stock.',
    ]);
  });

  test('a ticker that comes twice is read once, and not at all if its figures differ', async () => {
    const { stocks, badRows } = await read(['Ticker,Price', 'AA,40', 'AA,40', 'BB,10', 'BB,12']);
    expect(Object.keys(stocks)).toEqual(['AA']);
    expect(badRows.join()).toMatch(/3: AA was read from row 2.*4: BB is in row 5 too.*5: BB is in row 4 too/);
  });

  test('tickers that spell a figure’s name do not make a table a page', async () => {
    const { stocks } = await read(['Ticker,Price', 'C,60', 'TGT,90', 'BETA,12']);
    expect(Object.keys(stocks)).toEqual(['C', 'TGT', 'BETA']);
  });

  test('rows that all lack a cell are asked about, unless it is a last one of notes', async () => {
    const rows = ['AA\t40\t12', 'BB\t20\t9'];
    expect((await read(['Ticker\tTarget\tPrice\tP/E', ...rows])).figures.price.doubt).toMatch(/fewer cells/);
    expect((await read(['Ticker\tPrice\tP/E\tNotes', ...rows])).first.peRatio).toBe(12);
    expect((await read(['Price\tP/E', ...rows])).stocks.BB).toMatchObject({ price: 20, peRatio: 9 });
  });

  test('rows under a second table’s headings are not read with the first one’s', async () => {
    const { stocks } = await read(['Ticker,Price,P/E', 'AA,40,12', 'Ticker,P/E,Price', 'BB,12,40']);
    expect(Object.keys(stocks)).toEqual(['AA']);
  });

  test('names that slipped a column to the right are not taken for the industry', async () => {
    const { asked, first } = await read([
      'Ticker,Sector,Industry,Price',
      ...many(40, (at) => `T${at},Works ${at} Inc,Energy,40`),
    ]);
    expect(asked).toEqual(['sector', 'industry']);
    expect(first.industry).toBeNull();
  });

  test('the statements’ date is read, and asked about when the whole file is old', async () => {
    const dated = await withColumn('mostRecentQuarter', '1767139200', '2025-09-30', '2023-09-30');
    expect(dated.stocks.T2.statementsAt).toBe('2023-09-30T00:00:00.000Z');
    expect((await withColumn('mostRecentQuarter', '2023-06-30', '2023-09-30')).asked).toEqual([
      'statementsAt',
    ]);
  });
});

describe('what cannot be read', () => {
  test.each([
    [['Name,Price,P/E', 'Acme Works,10,3', 'Bolt Works,12,4'], /No ticker column/],
    [[',Papel,Preço', '0,AA,10', '1,BB,12'], /ticker is not certain/],
    [['Ticker,Name', 'AA,Acme Works', 'BB,Bolt Works'], /No price column/],
  ])('%j says what is missing', async (lines, cause) => {
    expect((await read(lines)).problem).toMatch(cause);
  });

  test.each([
    ['Ticker,Price,P/E', /no rows under them/],
    ['Dear diary, nothing happened.', /No figures were found/],
    ['Ticker,Price\nAA,1,234.50\nBB,2,100.00', /needs quotes/],
    [['Ticker,Price', ...many(20_001, (at) => `T${at},4`)], /limit of 20,000 rows/],
    [['Ticker,Price' + ',More'.repeat(500), 'AA,4'], /limit of 500 columns/],
    ['Some words.\n'.repeat(3001), /at most 3,000 lines/],
  ])('a refusal gives its cause (%#)', async (text, cause) => {
    await expect(read(text)).rejects.toThrow(cause);
  });
});

describe('answers', () => {
  test('any column can be picked, in any unit that suits it', async () => {
    const table = ['Kürzel;Kurs;Marge;Notiz', 'AA;10,5;0,12;gut', 'BB;11,5;0,2;gut', 'CC;9;0,1;gut'];
    const { sheet } = await read(table);
    const [, price, margin, note] = sheet.columns.map(({ key }) => key);
    expect(choicesIn(sheet, 'price', note)).toEqual([]);
    const answers = {
      currency: { text: 'EUR' },
      price: choicesIn(sheet, 'price', price)[0].answer,
      profitMarginPct: choicesIn(sheet, 'profitMarginPct', margin)[0].answer,
    };
    expect((await read(table, answers)).first).toMatchObject({ price: 10.5, profitMarginPct: 12 });
    expect((await read(table, { ...answers, profitMarginPct: null })).first.profitMarginPct).toBeNull();
  });

  test('they hold for the next file with those headings, unless its cells speak against them', async () => {
    const { sheet, figures } = await withColumn('ROE', '0.12', '0.31');
    const answers = { currency: { text: 'CAD' }, roePct: figures.roePct.choices[0].answer };
    const next = async (...cells) => (await withColumn('ROE', ...cells)).sheet;
    expect((await next('0.2', '0.1')).signature).toBe(sheet.signature);
    expect(stillValid(await next('0.2', '0.1'), answers)).toEqual(answers);
    expect(stillValid(await next('20', '10'), answers)).toEqual({ currency: answers.currency });
    expect(stillValid(await next('20%', '10%'), answers)).toEqual({ currency: answers.currency });
  });
});
