import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Bullets } from '@/components/ui/Bullets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ShortNotice, TopicNotice } from '@/features/disclaimer/components/ShortNotice';
import { numberText } from '@/utils/numberText';

import { FACTOR_KEYS, RATING_BANDS, topScoreOf } from '../bands';
import { FACTORS } from '../factors';
import { METHOD_TEXT } from '../methodText';
import { BandTable } from './BandTable';

/** `children` are more rules, shown after the rating's own. */
export function MethodPage({ children }: PropsWithChildren) {
  // Released versions link to the form for typed figures in this way.
  if (useLocalSearchParams<{ start?: string }>().start === 'try')
    return <Redirect href="/figures?way=type" />;
  return (
    <Screen title="How ratings work" subtitle="Six equal factors, and a sum you can check by hand.">
      <ShortNotice />
      <Button label="Rate your own figures" onPress={() => router.navigate('/figures')} />
      <Card title="The five ratings">
        <Text>{METHOD_TEXT.formula}</Text>
        {RATING_BANDS.map((band) => (
          <Wrap key={band.rating} spread accessible>
            <Badge label={band.label} tone={band.tone} />
            <Text>{`${numberText(band.floor)} to ${numberText(topScoreOf(band))}, counts as ${band.word}`}</Text>
          </Wrap>
        ))}
      </Card>
      <Card title="The formula’s limits" stripe="caution">
        <Bullets lines={METHOD_TEXT.limits} tone="caution" />
      </Card>
      {FACTOR_KEYS.map((factor) => (
        <Card key={factor} title={FACTORS[factor].name}>
          <BandTable factor={factor} />
        </Card>
      ))}
      <Card title="Upside and Undervalued">
        <Bullets lines={METHOD_TEXT.upside} />
        <TopicNotice topic="undervalued" />
      </Card>
      <Card title="When data is missing">
        <Bullets lines={METHOD_TEXT.missing} />
      </Card>
      <Card title="When figures contradict each other">
        <Text>{METHOD_TEXT.setAside}</Text>
        <Bullets lines={METHOD_TEXT.contradictions} />
      </Card>
      <Card title="Cautions">
        <Text>{METHOD_TEXT.cautioned}</Text>
        <Bullets lines={METHOD_TEXT.cautions} />
      </Card>
      {children}
    </Screen>
  );
}
