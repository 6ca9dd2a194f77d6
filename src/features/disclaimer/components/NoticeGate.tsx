import { router, usePathname } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren } from 'react';

import { useAcceptance } from '../useAcceptance';
import { AcceptNoticeScreen } from './AcceptNoticeScreen';

/**
 * Stands in place of the navigator, so no route can mount before acceptance and the
 * link that the user came for is still current afterwards.
 */
export function NoticeGate({ children }: PropsWithChildren) {
  const status = useAcceptance()?.status;
  if (status === undefined) return null;
  return (
    <>
      {status === 'accepted' ? children : <AcceptNoticeScreen reworded={status === 'outdated'} />}
      <LeaveNoticeRoute accepted={status === 'accepted'} />
    </>
  );
}

/** Someone who accepts at /disclaimer goes on to Scan, not to the same text again. */
function LeaveNoticeRoute({ accepted }: { accepted: boolean }) {
  const pathname = usePathname();
  const acceptingHere = useRef(false);
  useEffect(() => {
    if (accepted && acceptingHere.current) router.replace('/');
    acceptingHere.current = !accepted && pathname === '/disclaimer';
  }, [accepted, pathname]);
  return null;
}
