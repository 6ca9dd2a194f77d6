import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space, tones } from '@/constants/theme';

import { SHORT_NOTICE, TOPIC_NOTICES } from '../wording';

export function ShortNotice() {
  return (
    <Tappable
      aria-label={`${SHORT_NOTICE} Read the full notice.`}
      onPress={() => router.push('/disclaimer')}
      style={styles.notice}
    >
      <Icon name="info" tone="caution" size={16} />
      <Text variant="small" tone="caution" style={styles.text}>
        {SHORT_NOTICE}
      </Text>
      <Icon name="next" tone="caution" size={16} />
    </Tappable>
  );
}

export function TopicNotice({ topic }: { topic: keyof typeof TOPIC_NOTICES }) {
  return (
    <Text variant="small" tone="neutral">
      {TOPIC_NOTICES[topic]}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    backgroundColor: tones.caution.fill,
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
