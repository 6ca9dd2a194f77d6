import { Screen } from '@/components/ui/Screen';
import { momentText } from '@/utils/time';

import { useAcceptance } from '../useAcceptance';
import { FULL_NOTICE } from '../wording';
import { FullNotice } from './FullNotice';

export function ReadNoticeScreen() {
  const acceptance = useAcceptance();
  const accepted =
    acceptance?.status === 'accepted' ? `Accepted on ${momentText(acceptance.acceptedAt)}` : undefined;
  return (
    <Screen title={FULL_NOTICE.title} subtitle={accepted}>
      <FullNotice />
    </Screen>
  );
}
