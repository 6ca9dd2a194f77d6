import { buildScan } from '@/features/saved-scans/scanRecord';
import { saveScan } from '@/features/saved-scans/scanStore';
import { services } from '@/services/wiring';

import { STRONG } from './loopbackProvider';

export function givenEnteredScan(ticker, figures) {
  const scannedAt = services.now().toISOString();
  const origin = { id: services.newId(), ticker, scannedAt, source: 'Typed in', isEntered: true };
  return saveScan(buildScan(origin, { ...STRONG, ...figures }), true);
}
