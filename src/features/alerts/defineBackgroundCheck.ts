import { backgroundTask } from '@/services/background/backgroundTask';

import { checkAlerts } from './checkAlerts';

// The system allows about 30 seconds. Tickers still waiting for their turn by then go first next time.
const WAIT_AT_MOST_MS = 15_000;

backgroundTask.define(() => checkAlerts(AbortSignal.timeout(WAIT_AT_MOST_MS)));
