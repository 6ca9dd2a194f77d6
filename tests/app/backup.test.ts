import { makeBackup } from '@/features/backup/makeBackup';
import { watchAll } from '@/features/watchlist/watchStore';

import { open, press, sees } from '../support/app';
import { device } from '../support/device';
import { givenHolding, givenPremium, givenScan, rowCount } from '../support/records';

test('Premium backs up to the share sheet', async () => {
  await givenPremium();
  await givenScan('ACME');
  await givenHolding();
  await open('/settings');
  await sees(/trial/i);
  await press('Back up');
  await sees(
    /backup-2027-03-10.txt holds 1 scan, 0 watched stocks, 1 holding, 0 alerts and no provider profile/,
  );
  expect(device.shared).toHaveLength(1);
});

test('a free user restores, after seeing the counts, but is offered Premium to back up', async () => {
  await givenScan('ACME');
  await makeBackup();
  device.documentToPick = { name: 'backup.txt', content: device.shared[0].text };
  await watchAll(['KIWI']);
  await open('/settings');

  await press('Restore a backup');
  await sees(/holds 1 scan, 0 watched stocks/);
  await press('Cancel');
  expect(await rowCount('watchItems')).toBe(1);
  await press('Restore a backup');
  await press('Replace my data');
  await sees(/^Restored 1 scan/);
  expect([await rowCount('scans'), await rowCount('watchItems')]).toEqual([1, 0]);

  await press('Back up');
  await sees('Start free trial');
  expect(device.shared).toHaveLength(1);
});
