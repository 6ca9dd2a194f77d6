import { NO_FILTER } from '@/features/saved-scans/listView';

export const PLAIN_VIEW = { ...NO_FILTER, sort: 'own', seesHalal: false };
