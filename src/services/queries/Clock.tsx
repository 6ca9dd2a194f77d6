import { useQuery } from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren } from 'react';

import { services } from '../wiring';
import { STORED } from './queryClient';

const TICK_MS = 30_000;

const NowContext = createContext(new Date(0));

/** Keeps ages and the local day current: on a tick, on each foreground, and after each write. */
export function ClockProvider({ children }: PropsWithChildren) {
  const readClock = () => services.now();
  const { data: now } = useQuery({
    queryKey: [STORED, 'now'],
    queryFn: readClock,
    initialData: readClock,
    refetchInterval: TICK_MS,
    refetchOnMount: false,
    refetchOnWindowFocus: 'always',
  });
  return <NowContext value={now}>{children}</NowContext>;
}

export function useNow(): Date {
  return use(NowContext);
}
