import { router } from 'expo-router';

import type { Scan } from '@/features/saved-scans/scanRecord';
import { useScanner } from '@/features/scan/useScanner';
import { hasProvider } from '@/services/provider/gateway/providerSetup';
import { useAction } from '@/services/queries/useAction';

export function openFigures({ id }: Scan): void {
  router.navigate({ pathname: '/figures', params: { from: id } });
}

/** Asks the provider again. Entered figures have none to ask until one is connected, so their form opens filled in. */
export function useRescan(scan: Scan) {
  const scanner = useScanner('replace');
  const scanAgain = () => scanner.start(scan.ticker);
  const choice = useAction({
    mutationFn: hasProvider,
    onSuccess: (isConnected) => (isConnected ? scanAgain() : openFigures(scan)),
  });
  return { scanner, rescan: scan.entered ? () => choice.run() : scanAgain };
}
