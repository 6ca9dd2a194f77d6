import type { Scan } from '@/features/saved-scans/scanRecord';
import type { JobOptions } from '@/services/provider/gateway/job';
import { services } from '@/services/wiring';

import { recordingQuote } from './quoteRecording';
import { requestScan } from './requestScan';

export async function fetchScan(ticker: string, job: JobOptions): Promise<Scan> {
  return (await requestScan(services, ticker, recordingQuote(ticker, job))).scan;
}
