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

const LINKS_AT_FIRST = 4;
const FAILURES_AT_FIRST = 20;
const SHOWN_PER_TAP = 100;

/** The stocks that a round changed or could not scan. */
export function RoundNews({ news, failures, wereCompared }: Summary) {
  const { shown, moreButton } = useFirstFew(failures, FAILURES_AT_FIRST);
  return (
    <>
      {wereCompared && news.length === 0 && <Text>No verdict changed.</Text>}
      {news.map((kind) => (
        <NewsLinks key={kind.title} {...kind} />
      ))}
      {failureLines(shown).map((line) => (
        <Text key={line} variant="small">
          {line}
        </Text>
      ))}
      {moreButton}
    </>
  );
}

function useFirstFew<Item>(items: Item[], atFirst: number) {
  const [count, setCount] = useState(atFirst);
  const more = Math.min(items.length - count, SHOWN_PER_TAP);
  return {
    shown: items.slice(0, count),
    moreButton: more > 0 && <Button label={`Show ${more} more`} onPress={() => setCount(count + more)} />,
  };
}

function NewsLinks({ title, tone, stocks }: News) {
  const { shown, moreButton } = useFirstFew(stocks, LINKS_AT_FIRST);
  return (
    <Column gap="xs">
      <Text variant="badge" tone={tone}>{`${title} (${numberText(stocks.length)})`}</Text>
      <Wrap gap="xs">
        {shown.map(({ scanId, label }) => (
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
        {moreButton}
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
