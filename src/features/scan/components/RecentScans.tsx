import { Column } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Heading, Text } from '@/components/ui/Text';
import { useStored } from '@/services/queries/useStored';

import { readNewestScans } from '../scanStore';
import { ListNotices } from './ListNotices';
import { ScanRow } from './ScanRow';

const RECENT = { limit: 5, offset: 0 };

export function RecentScans() {
  const recent = useStored(['recentScans'], () => readNewestScans(RECENT));
  return (
    <Column>
      <Heading>Recent scans</Heading>
      <ListNotices scans={recent.data} />
      <Loaded query={recent} height={20}>
        {(scans) =>
          scans.length > 0 ? (
            scans.map((scan) => <ScanRow key={scan.id} scan={scan} />)
          ) : (
            <Text muted>No scans yet. Type a ticker or tap a sample.</Text>
          )
        }
      </Loaded>
    </Column>
  );
}
