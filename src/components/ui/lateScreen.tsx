import type { ComponentType } from 'react';

import { useLateCode } from '@/services/queries/useLateCode';

import { Loaded } from './Loaded';
import { Screen } from './Screen';

/** A screen whose code a browser fetches on the first visit, and not at start-up. */
export function lateScreen<Name extends string>(
  name: Name,
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
) {
  return function LateScreen() {
    const code = useLateCode(name, load);
    if (code.isPending) return null;
    const Content: ComponentType | undefined = code.data?.[name];
    return Content ? (
      <Content />
    ) : (
      <Screen title="Not loaded">
        <Loaded query={code}>{() => null}</Loaded>
      </Screen>
    );
  };
}
