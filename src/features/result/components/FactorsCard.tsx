import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { FactorKey } from '@/features/rating/bands';
import { ReasonsCard } from '@/features/rating/components/ReasonsCard';
import { compareWithIndustry } from '@/features/saved-scans/industryComparison';
import type { Scan } from '@/features/saved-scans/scanRecord';
import { historyLink } from '@/features/saved-scans/viewLink';
import { useStored } from '@/services/queries/useStored';
import { services } from '@/services/wiring';

import { industryText } from '../industryText';

/** The six factors, each with its place among the user's own scans of the industry. A tap opens those, ranked. */
export function FactorsCard({ scan }: { scan: Scan }) {
  const { industry } = scan;
  const { data: places } = useStored(['industry', scan.id], () => compareWithIndustry(scan, services.now()));
  const industryLine = (factor: FactorKey) => {
    const place = places?.[factor];
    return (
      place && (
        <Tappable
          role="link"
          onPress={() => router.navigate(historyLink({ industry, sort: factor }))}
          style={styles.line}
        >
          <Column grow>
            <Text variant="small" tone="action">
              {industryText(factor, industry, place)}
            </Text>
          </Column>
          <Icon name="next" tone="action" size={16} />
        </Tappable>
      )
    );
  };
  return <ReasonsCard appraisal={scan} underFactor={industryLine} />;
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row', gap: space.sm, marginVertical: -space.sm },
});
