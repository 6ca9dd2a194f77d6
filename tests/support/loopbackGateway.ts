import { JobQueue } from '@/services/provider/gateway/JobQueue';
import { ProviderGateway } from '@/services/provider/gateway/ProviderGateway';
import { RequestCount } from '@/services/provider/gateway/RequestCount';

import { clock } from './clock';
import { KEY } from './loopbackProvider';

/** A gateway for a profile that is not saved, with a count of its own. */
export const gatewayFor = (profile, key = KEY) =>
  new ProviderGateway(profile, key, new JobQueue(new RequestCount(clock.now)));
