import { useMutation } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { usePageStyle } from '@/components/ui/usePageStyle';
import { clearBanner } from '@/features/alert-triggers/fireAlerts';
import { alertMessage } from '@/features/alert-triggers/priceAlert';
import { useStored } from '@/services/queries/useStored';
import { momentText } from '@/utils/time';

import { readBannerAlerts } from '../dueAlerts';

/** Alerts that could not be sent as notifications, one at a time, each until it is dismissed. */
export function AlertBanner() {
  const page = usePageStyle();
  const { data: [alert, ...waiting] = [] } = useStored(['alertBanners'], readBannerAlerts);
  const dismissal = useMutation({ mutationFn: clearBanner });
  if (!alert) return null;
  const message = `${alertMessage(alert, alert.triggeredPrice).body} Seen ${momentText(alert.triggeredAt)}.`;
  return (
    <ScrollView style={styles.banner} contentContainerStyle={[page, styles.content]}>
      <Callout key={alert.id} tone="action" message={message}>
        <Button
          label={waiting.length > 0 ? `Dismiss (${waiting.length} more)` : 'Dismiss'}
          onPress={() => dismissal.mutate(alert.id)}
        />
      </Callout>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  content: { paddingBottom: 0 },
});
