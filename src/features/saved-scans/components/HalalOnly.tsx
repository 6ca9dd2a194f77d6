import { Chip } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { finePrint } from '@/constants/theme';
import { TOPIC_NOTICES } from '@/features/disclaimer/wording';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { useStored } from '@/services/queries/useStored';
import { countText } from '@/utils/numberText';

import type { ListView } from '../listView';
import { countHiddenByHalal } from '../stockLists';
import type { ListControls } from '../useListView';

export function HalalOnlyChip({
  controls: { view, setFilter },
  fills,
}: {
  controls: ListControls;
  fills?: boolean;
}) {
  return (
    <Chip
      fills={fills}
      label="Halal only"
      icon={view.seesHalal ? undefined : 'lock'}
      checked={view.halalOnly}
      onPress={view.seesHalal ? () => setFilter({ halalOnly: !view.halalOnly }) : openPaywall}
    />
  );
}

export function HalalOnlyNote({ view, tickers }: { view: ListView; tickers?: string[] }) {
  const hidden = useStored(
    ['hiddenByHalal', view, tickers],
    () => countHiddenByHalal(view, tickers),
    view.halalOnly,
  );
  return (
    view.halalOnly && (
      <Text muted style={finePrint}>
        <Text role="status" style={finePrint}>
          {hidden.data !== undefined &&
            `Halal only hides ${countText(hidden.data, 'stock')} not found compliant.`}
        </Text>{' '}
        <Text muted style={finePrint}>
          {TOPIC_NOTICES.halal}
        </Text>
      </Text>
    )
  );
}
