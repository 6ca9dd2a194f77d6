import type { ProviderProfile } from '../profile/profileSchema';

type Rule = ProviderProfile['errors'][number];

const saying = (kind: Rule['kind']): Rule => ({ kind, when: `failure_in(@) == '${kind}'` });

/** A drafted profile keeps these, or a scan would read a spent quota or an error sent with 200 as missing figures. */
export const NAMED_ERRORS = (['rateLimit', 'notInPlan', 'badKey', 'notFound'] as const).map(saying);

export const OTHER_ERROR = saying('badReply');
