import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, space, surface } from '@/constants/theme';
import { numberText } from '@/utils/numberText';

import type { News } from '../roundNews';
import type { Summary } from '../roundSummary';
import { failureLines } from '../roundText';

const SHOWN_AT_FIRST = 6;
const SHOWN_PER_TAP = 60;

/** The stocks that a round changed or could not scan. */
export function RoundNews({ news, failures, wereCompared }: Summary) {
  return (
    <>
      {wereCompared && news.length === 0 && <Text>No verdict changed.</Text>}
      {news.map((kind) => (
        <NewsLinks key={kind.title} {...kind} />
      ))}
      {failureLines(failures).map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
    </>
  );
}

function NewsLinks({ title, tone, stocks }: News) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = Math.min(stocks.length - shown, SHOWN_PER_TAP);
  return (
    <Column gap="xs">
      <Text variant="badge" tone={tone}>{`${title} (${numberText(stocks.length)})`}</Text>
      <Wrap gap="xs">
        {stocks.slice(0, shown).map(({ scanId, label }) => (
          <Tappable
            key={scanId}
            role="link"
            style={styles.link}
            onPress={() => router.push(`/result/${scanId}`)}
          >
            <Text variant="badge" tone="action">
              {label}
            </Text>
          </Tappable>
        ))}
        {more > 0 && <Button label={`Show ${more} more`} onPress={() => setShown(shown + more)} />}
      </Wrap>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: {
    ...surface,
    alignItems: 'center',
    borderRadius: radius.control,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
  },
});
