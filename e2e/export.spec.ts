import { expect, test } from './support/app';

test('a double tap on Export saves one file', async ({ app, page }) => {
  await app.start();
  await app.scanAndReturn('ALDER.DEMO');
  await app.startTrial();
  const files = [];
  page.on('download', (file) => files.push(file.suggestedFilename()));
  await page.goto('/export');

  for (const [format, gapMs] of [
    ['Markdown', 20],
    ['JSON', 120],
    ['CSV', 250],
  ]) {
    await page.getByRole('radio', { name: format }).click();
    await expect(app.text('Exported 1 record.')).toHaveCount(0);
    await app.doubleTap(app.button('Export'), gapMs);
    await app.sees('Exported 1 record.');
  }
  expect(files.map((name) => name.split('.')[1])).toEqual(['md', 'json', 'csv']);
});

test('a history written in several pieces downloads as one whole file', async ({ app }) => {
  await app.seed({ scans: 260, stocks: 20 });
  await app.start();
  await app.startTrial();
  const { history } = JSON.parse(await app.download('History', 'JSON'));
  expect(history.map(({ id }) => id)).toEqual(Array.from({ length: 260 }, (_, i) => `scan-${i}`));
});
