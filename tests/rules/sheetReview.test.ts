import { questionsOf } from '@/features/figures/questions';
import { readSheet } from '@/features/figures/reading/readSheet';
import { reviewSheet } from '@/features/figures/reading/reviewSheet';
import { recallAnswers, rememberAnswers } from '@/features/figures/rememberedAnswers';
import { questionTitle } from '@/features/figures/sheetText';
import { change } from '@/services/database/database';

import { clock } from '../support/clock';
import { inDollars, tableOf } from '../support/figureTables';
import { rowCount } from '../support/records';

const IN_EUROS = { currency: { text: 'EUR' } };
const sheetOf = (text) => readSheet(text, clock.now());

async function askedOf(text, answers = {}) {
  const sheet = await sheetOf(text);
  const { questions, ...rest } = questionsOf({ sheet, asked: {} }, reviewSheet(sheet, answers));
  return {
    ...rest,
    titles: questions.map(({ figure, choices, example }) => questionTitle(figure, choices, example)),
  };
}

describe('questions', () => {
  test('one about the price’s currency holds the ratings back, and one for the Halal screen does not', async () => {
    const forHalal = 'Which currency are debt, cash and revenue in?';
    expect(await askedOf(tableOf(4))).toMatchObject({
      canRate: false,
      titles: ['Which currency are the prices in?', forHalal],
    });
    expect(await askedOf(tableOf(4), IN_EUROS)).toMatchObject({ canRate: true, titles: [forHalal] });
  });

  test('a unit is asked about with both readings', async () => {
    const { canRate, titles } = await askedOf('Ticker,Price (USD),ROE\nAAA,10,0.25\nBBB,20,0.31');
    expect([canRate, titles]).toEqual([false, ['Is AAA’s return on equity 25% or 0.25%?']]);
  });

  test('old statements are not rated as current while their date is a question', async () => {
    const old = 'Ticker,Price (USD),ROE,Most Recent Quarter\nAAA,10,25%,2024-09-30\nBBB,20,31%,2024-06-30';
    expect(await askedOf(old)).toMatchObject({
      canRate: false,
      titles: [expect.stringContaining('date of the statements')],
    });
  });

  test('a table with no price says so, and asks nothing first', async () => {
    expect(await askedOf('Ticker,P/E,ROE\nAAA,12,0.15\nBBB,18,0.25')).toEqual({
      canRate: false,
      fault: expect.stringContaining('No price column'),
      titles: [],
    });
  });
});

describe('remembered answers', () => {
  beforeEach(async () => rememberAnswers(await sheetOf(tableOf(4)), IN_EUROS));

  test('serve a file with the same headings, and no other', async () => {
    expect(await recallAnswers(await sheetOf(tableOf(9)))).toEqual(IN_EUROS);
    expect(await recallAnswers(await sheetOf(inDollars(tableOf(4))))).toEqual({});
  });

  test('give way to what the new cells say', async () => {
    const inPounds = tableOf(2, { 0: { price: '£20.00' }, 1: { price: '£57.00' } });
    expect(await recallAnswers(await sheetOf(inPounds))).toEqual({});
  });

  test.each(['{', 'null', '[1]'])('damaged as %p are asked again', async (text) => {
    await change('UPDATE sheetAnswers SET answers = ?', [text]);
    expect(await recallAnswers(await sheetOf(tableOf(4)))).toEqual({});
  });

  test('are kept for the last hundred kinds of file', async () => {
    for (let kind = 0; kind < 100; kind += 1) await rememberAnswers({ signature: String(kind) }, {});
    expect(await rowCount('sheetAnswers')).toBe(100);
    expect(await recallAnswers(await sheetOf(tableOf(4)))).toEqual({});
  });
});
