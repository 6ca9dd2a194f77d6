import { useLocalSearchParams, useNavigation } from 'expo-router';

import { NO_FILTER, sortNamed } from '@/features/saved-scans/listView';
import type { LinkedChoices } from '@/features/saved-scans/useListView';
import type { HistoryParams } from '@/features/saved-scans/viewLink';

const NO_PARAMS: HistoryParams = { industry: undefined, sort: undefined, changed: undefined };

export function useLinkedChoices(): LinkedChoices | undefined {
  const { industry, sort, changed } = useLocalSearchParams();
  const navigation = useNavigation<{ setParams: (params: HistoryParams) => void }>();
  if (!industry && !sort && !changed) return undefined;
  return {
    choices: {
      ...NO_FILTER,
      industry: typeof industry === 'string' ? industry : '',
      changedOnly: changed === '1',
      sort: sortNamed(sort),
    },
    leave: () => navigation.setParams(NO_PARAMS),
  };
}
