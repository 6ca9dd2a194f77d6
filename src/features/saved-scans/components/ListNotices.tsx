import { ShortNotice } from '@/features/disclaimer/components/ShortNotice';

/** The notices that a list's ratings and upside call for. */
export function ListNotices({ hasRows }: { hasRows: boolean }) {
  return <ShortNotice topic={hasRows ? 'undervalued' : undefined} />;
}
