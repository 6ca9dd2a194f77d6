import { readAcceptance } from '@/features/disclaimer/acceptance';
import { openDatabaseAhead } from '@/services/database/database';

// The database opens on a thread of its own, while the first screen is still being drawn.
void readAcceptance().then(({ status }) => status === 'accepted' && openDatabaseAhead());
