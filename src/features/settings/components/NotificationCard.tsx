import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { notifications, type NotificationPermission } from '@/services/notifications/notifications';
import { useStored } from '@/services/queries/useStored';

const PERMISSION_TEXT: Record<NotificationPermission, string> = {
  granted: 'Allowed. Price alerts arrive as notifications.',
  denied: 'Not allowed. Price alerts show as a banner in the app.',
  undetermined: 'Not allowed yet. Price alerts show as a banner in the app.',
  unsupported: 'Not used in a browser. Price alerts show as a banner in the app.',
};

export function NotificationCard() {
  const query = useStored(['notificationPermission'], notifications.permission);
  const request = useMutation({ mutationFn: notifications.askPermission });
  return (
    <Card title="Notifications">
      <Loaded query={query} height={20}>
        {(permission) => (
          <>
            <Text muted>{PERMISSION_TEXT[permission]}</Text>
            {permission === 'undetermined' && <Button label="Allow notifications" onPress={request.mutate} />}
            {permission === 'denied' && (
              <Button label="Open system settings" onPress={() => Linking.openSettings()} />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
