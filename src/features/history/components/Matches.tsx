import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Choices';
import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { useIsPremium } from '@/features/premium/usePlan';
import type { ListView } from '@/features/saved-scans/listView';
import { countMatches } from '@/features/saved-scans/stockLists';
import { viewAsLink } from '@/features/saved-scans/viewLink';
import { STORED } from '@/services/queries/queryClient';
import { countText } from '@/utils/numberText';

import { useWatchMatches } from '../useWatchMatches';

const ACTION = { role: 'button', checked: false } as const;

/** How many stocks pass the filters, and what can be done with all of them. */
export function Matches({ view, rowsAreRead }: { view: ListView; rowsAreRead: boolean }) {
  const { data: count } = useQuery({
    queryKey: [STORED, 'matchCount', { ...view, sort: undefined }],
    queryFn: () => countMatches(view),
    // Counting reads every stock, and the rows must not wait behind it.
    enabled: rowsAreRead,
    placeholderData: keepPreviousData,
  });
  const watchMatches = useWatchMatches();
  const isPremium = useIsPremium();
  const exportMatches = () => router.navigate({ pathname: '/export', params: { view: viewAsLink(view) } });
  // The chips of these two can be scrolled out of sight.
  const where = (view.industry && ` in ${view.industry}`) + (view.changedOnly ? ', changed lately' : '');
  return (
    <Wrap gap="xs" style={styles.line}>
      <Text role="status" variant="badge" style={styles.count}>
        {count !== undefined && `${countText(count, 'stock')} ${count === 1 ? 'matches' : 'match'}${where}`}
      </Text>
      {count !== 0 && (
        <>
          <Chip {...ACTION} label="Add to watchlist" onPress={() => watchMatches(view)} />
          <Chip
            {...ACTION}
            label="Export"
            icon={isPremium ? undefined : 'lock'}
            onPress={isPremium ? exportMatches : openPaywall}
          />
        </>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch },
  count: { flexBasis: 80, flexGrow: 1 },
});
