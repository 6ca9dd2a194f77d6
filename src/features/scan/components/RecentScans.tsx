import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Heading, Text } from '@/components/ui/Text';
import { ListNotices } from '@/features/saved-scans/components/ListNotices';
import { ScanRow } from '@/features/saved-scans/components/ScanRow';
import { readRecentScans } from '@/features/saved-scans/scanStore';
import { useStored } from '@/services/queries/useStored';

const RECENT = 5;

export function RecentScans() {
  const recent = useStored(['recentScans'], () => readRecentScans(RECENT));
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
