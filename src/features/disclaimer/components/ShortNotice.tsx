import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { finePrint, radius, space, tones } from '@/constants/theme';

import { SHORT_NOTICE, TOPIC_NOTICES } from '../wording';

type Topic = keyof typeof TOPIC_NOTICES;

/** With a `topic`, that notice follows on in the same box, in fine print, to leave a list its room. */
export function ShortNotice({ topic }: { topic?: Topic }) {
  return (
    <Tappable
      aria-label={[SHORT_NOTICE, topic && TOPIC_NOTICES[topic], 'Read the full notice.']
        .filter(Boolean)
        .join(' ')}
      onPress={() => router.push('/disclaimer')}
      style={[styles.notice, topic && styles.dense]}
    >
      {topic ? (
        <Text tone="caution" style={[styles.text, finePrint]}>
          <Text variant="badge" tone="caution" style={finePrint}>
            {SHORT_NOTICE}
          </Text>{' '}
          <Text tone="caution" style={finePrint}>
            {TOPIC_NOTICES[topic]}
          </Text>
        </Text>
      ) : (
        <>
          <Icon name="info" tone="caution" size={16} />
          <Text variant="small" tone="caution" style={styles.text}>
            {SHORT_NOTICE}
          </Text>
        </>
      )}
      <Icon name="next" tone="caution" size={16} />
    </Tappable>
  );
}

export function TopicNotice({ topic }: { topic: Topic }) {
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
  dense: { gap: 0, paddingLeft: space.sm, paddingRight: space.xxs, paddingVertical: space.xxs },
  text: { flex: 1 },
});
