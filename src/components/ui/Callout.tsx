import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, tintedSurface, type Tone } from '@/constants/theme';

import { announce } from './announce';
import { useReveal } from './FeedbackArea';
import { Text } from './Text';

type Props = PropsWithChildren<{ message: string; tone?: Tone }>;

/** A message that comes into view and is announced when it appears, with any actions under it. */
export function Callout({ message, tone = 'negative', children }: Props) {
  // The action tone is progress, whose updates are not news.
  const news = tone === 'action' ? tone : message;
  const speak = useEffectEvent(() => announce(message));
  useEffect(() => speak(), [news]);
  return (
    <View ref={useReveal(news, tone === 'negative')} style={[styles.box, tintedSurface(tone)]}>
      <Text role="alert" variant="strong">
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.md },
});
