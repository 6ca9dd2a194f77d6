import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function ProviderNote() {
  return (
    <Text>
      A provider is a service that supplies stock figures, with a key from an account of your own. Without
      one, you can type or paste the figures yourself.
    </Text>
  );
}

/** With a ticker it opens that stock's form, and without one the place to paste a page or a table. */
export function FiguresButton({ ticker }: { ticker?: string }) {
  return ticker ? (
    <Button
      kind="filled"
      label={`Type ${ticker}’s figures`}
      onPress={() => router.navigate(`/figures?ticker=${ticker}`)}
    />
  ) : (
    <Button label="Enter figures" onPress={() => router.navigate('/figures')} />
  );
}
