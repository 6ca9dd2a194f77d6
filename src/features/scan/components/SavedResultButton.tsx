import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { newestScanId } from '@/features/saved-scans/scanStore';
import { useStored } from '@/services/queries/useStored';

export function SavedResultButton({ ticker }: { ticker: string }) {
  const { data: id } = useStored(['newestScanId', ticker], () => newestScanId(ticker));
  return id ? <Button label="Open the saved result" onPress={() => router.push(`/result/${id}`)} /> : null;
}
