import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type GlyphName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

type Props = { icon: GlyphName; message: string; action?: { label: string; onPress: () => void } };

export function EmptyCard({ icon, message, action }: Props) {
  return (
    <Card>
      <Column gap="md" style={styles.centred}>
        <Icon name={icon} size={28} tone="action" />
        <Text style={styles.message}>{message}</Text>
        {action && <Button kind="filled" {...action} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', paddingVertical: space.sm },
  message: { textAlign: 'center' },
});
