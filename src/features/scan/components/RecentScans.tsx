import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Heading, Text } from '@/components/ui/Text';

import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { PLAIN_VIEW } from '@/features/saved-scans/listView';
import { readNewestScans } from '@/features/saved-scans/stockLists';
import { useStored } from '@/services/queries/useStored';

const RECENT = { limit: 5, offset: 0 };

export function RecentScans() {
  const recent = useStored(['recentScans'], () => readNewestScans(RECENT, PLAIN_VIEW));
  return (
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
  );
}
