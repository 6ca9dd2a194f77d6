import { router, type Href } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { BackupCard } from '@/features/backup/components/BackupCard';
import { FULL_NOTICE } from '@/features/disclaimer/wording';
import { PlanStatus } from '@/features/premium/components/PlanStatus';
import { openPaywall } from '@/features/premium/components/PremiumGate';
import { RequestUsageCard } from '@/features/provider/components/RequestUsageCard';
import { useProviderSetup } from '@/features/provider/useProviderSetup';

import { DeleteAllCard } from './DeleteAllCard';
import { NotificationCard } from './NotificationCard';

export function SettingsMenuScreen() {
  const { status, summary } = useProviderSetup();
  const links: [title: string, detail: string, href: Href][] = [
    ['Data provider', summary, status ? '/settings/provider' : '/settings/connect'],
    ['Price alerts', 'Create, pause and delete alerts. Premium.', '/alerts'],
    ['Export data', 'CSV, Markdown or JSON. Premium.', '/export'],
    ['How ratings work', 'The formula and its limits.', '/method'],
    ['Disclaimer', `${FULL_NOTICE.title}: read the full notice.`, '/disclaimer'],
  ];
  return (
    <Screen title="Settings">
      <Card title="Subscription" stripe="premium">
        <PlanStatus />
        <Button label="See Premium" onPress={openPaywall} />
      </Card>
      <Column>
        {links.map(([title, detail, href]) => (
          <LinkRow key={title} title={title} detail={detail} onPress={() => router.navigate(href)} />
        ))}
      </Column>
      <RequestUsageCard />
      <NotificationCard />
      <BackupCard />
      <DeleteAllCard />
    </Screen>
  );
}
