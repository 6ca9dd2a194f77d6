import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, type PropsWithChildren } from 'react';

import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Heading, Text } from '@/components/ui/Text';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';

import { recentScansQuery } from '../recentScansQuery';

/** `children` stand under the scans, and are drawn after them, so that they neither delay them nor jump. */
export function RecentScans({ children }: PropsWithChildren) {
  const recent = useQuery(recentScansQuery);
  const isPlaced = useDeferredValue(!recent.isPending, false);
  return (
    <>
      <Column>
        <Heading>Recent scans</Heading>
        <ListNotices hasRows={Boolean(recent.data?.length)} />
        <Loaded query={recent} height={20}>
          {(scans) =>
            scans.length > 0 ? (
              scans.map((scan) => <ScanRow key={scan.id} scan={scan} />)
            ) : (
              <Text muted>No scans yet. Type a ticker or a company’s name.</Text>
            )
          }
        </Loaded>
      </Column>
      {isPlaced && children}
    </>
  );
}
