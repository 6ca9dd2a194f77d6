import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { space } from '@/constants/theme';
import { isMet, termsText, type AlertTerms } from '@/features/alert-triggers/priceAlert';
import { useIsPremium } from '@/features/premium/usePlan';
import { readLastPrices } from '@/features/prices/lastPrices';
import { loadLateCode } from '@/services/lateCode/loadLateCode';
import { hasProvider } from '@/services/provider/gateway/providerSetup';
import { useAction } from '@/services/queries/useAction';
import { exactPriceText } from '@/utils/money';
import { isSampleTicker } from '@/utils/ticker';

async function createAndSay(terms: AlertTerms): Promise<void> {
  const last = (await readLastPrices([terms.ticker])).get(terms.ticker);
  if (last && isMet(terms, last)) {
    const price = exactPriceText(last.price, last.currency);
    return showToast(`The last price, ${price}, is there already. Re-scan for a current figure`, 'caution');
  }
  const { createAlert } = await loadLateCode(() => import('@/features/alerts/createAlert'));
  await createAlert(terms);
  const created = `Alert created for ${terms.ticker} ${termsText(terms)}`;
  if (isSampleTicker(terms.ticker) || (await hasProvider())) showToast(created, 'action');
  else showToast(`${created}. It cannot be checked until a provider is connected`, 'caution');
}

export function AlertMeButton({ terms }: { terms: AlertTerms }) {
  const isPremium = useIsPremium();
  const creation = useAction({ mutationFn: createAndSay });
  return (
    <Tappable
      onPress={() => (isPremium ? creation.run(terms) : router.navigate('/paywall'))}
      style={styles.button}
    >
      <Icon name={isPremium ? 'alert' : 'lock'} tone={isPremium ? 'action' : 'premium'} size={16} />
      <Text variant="strong" tone="action">
        Alert me
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // It reaches into the tile's padding, so that the tile is no taller for it.
  button: { alignItems: 'center', flexDirection: 'row', gap: space.xs, marginVertical: -space.xs },
});
