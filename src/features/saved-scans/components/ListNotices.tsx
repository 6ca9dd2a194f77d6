import { Column } from '@/components/ui/Layout';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';

/** The notices that a list's ratings and upside call for. */
export function ListNotices({ hasRows }: { hasRows: boolean }) {
  return (
    <Column gap="xs">
      <ShortNotice />
      {hasRows && <TopicNotice topic="undervalued" />}
    </Column>
  );
}
