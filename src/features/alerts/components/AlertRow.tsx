import { useMutation } from '@tanstack/react-query';

import { Badge, type BadgeContent } from '@/components/ui/Badge';
import { GlyphButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Wrap } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { SampleBadge } from '@/components/ui/SampleBadge';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { jumpText, termsText, type PriceAlert } from '@/features/alert-triggers/priceAlert';
import { LastPriceNote } from '@/features/prices/components/LastPriceNote';
import type { Priced } from '@/features/prices/lastPrices';
import { useAction } from '@/services/queries/useAction';
import { exactPriceText } from '@/utils/money';
import { momentText } from '@/utils/time';

import { deleteAlert, restoreAlert, setAlertActive } from '../alertStore';
import { checkAlertNow, currencyClash } from '../createAlert';

const STATE_BADGES: Record<PriceAlert['state'], BadgeContent> = {
  ACTIVE: { label: 'Active', tone: 'positive' },
  TRIGGERED: { label: 'Triggered', tone: 'action' },
  PAUSED: { label: 'Paused', tone: 'neutral' },
};

export function AlertRow({ alert, failure }: { alert: Priced<PriceAlert>; failure?: string }) {
  const { id, ticker, state, currency, lastPrice, triggeredAt, triggeredPrice, jumpedFrom } = alert;
  const isActive = state === 'ACTIVE';
  const name = `${ticker} ${termsText(alert)}`;
  const clash = currencyClash(alert, lastPrice?.currency);
  const caution = jumpedFrom && triggeredPrice ? jumpText(jumpedFrom, triggeredPrice, currency) : clash;
  const check = useMutation({ mutationFn: checkAlertNow });
  const toggle = useMutation({
    mutationFn: async () => {
      await setAlertActive(id, !isActive);
      // A re-armed one waits for the next price, or the one that fired it would do so again.
      if (state === 'PAUSED') check.mutate(alert);
    },
  });
  const restoring = useMutation({ mutationFn: restoreAlert });
  const removal = useAction({
    mutationFn: () => deleteAlert(id),
    onSuccess: (deleted) => {
      if (!deleted) return;
      showToast(`${ticker} alert deleted`, 'action', {
        label: 'Undo',
        onPress: () => restoring.mutate(deleted),
      });
    },
  });
  return (
    <Row edge={STATE_BADGES[state].tone}>
      <Text variant="lead">{name}</Text>
      <Wrap gap="xs">
        <Badge {...STATE_BADGES[state]} />
        <SampleBadge ticker={ticker} />
      </Wrap>
      {triggeredAt !== null && triggeredPrice !== null ? (
        <Text
          variant="small"
          muted
        >{`Reached ${exactPriceText(triggeredPrice, currency)} on ${momentText(triggeredAt)}`}</Text>
      ) : (
        <LastPriceNote lastPrice={lastPrice} failure={failure} />
      )}
      {caution && (
        <Text variant="small" tone="caution">
          {caution}
        </Text>
      )}
      <Wrap spread>
        <Chip
          role="switch"
          label={isActive ? 'On' : 'Off'}
          spokenLabel={`Alert for ${name}`}
          checked={isActive}
          onPress={toggle.mutate}
        />
        <GlyphButton label={`Delete alert for ${name}`} icon="delete" tone="negative" onPress={removal.run} />
      </Wrap>
    </Row>
  );
}
