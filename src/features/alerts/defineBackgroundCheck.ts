import { backgroundTask } from '@/services/background/backgroundTask';

import { checkAlerts } from './checkAlerts';

backgroundTask.define(checkAlerts);
