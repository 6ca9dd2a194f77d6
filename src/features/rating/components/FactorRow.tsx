import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Inline, Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { palette, space, tones } from '@/constants/theme';
import { signedText, toneOfSign } from '@/utils/numberText';

import type { FactorKey } from '../bands';
import { FACTORS, factorValueText, valueOf } from '../factors';
import type { Appraisal } from '../rateStock';
import { BandTable } from './BandTable';
import { UpsideBars } from './UpsideBars';

const PERCENT_PER_POINT = 25;

type Props = PropsWithChildren<{ factor: FactorKey; appraisal: Appraisal }>;

export function FactorRow({ factor, appraisal, children }: Props) {
  const [open, setOpen] = useState(false);
  const { price, analystTarget } = appraisal;
  const value = valueOf(factor, appraisal);
  const points = appraisal.factorScores[factor];
  return (
    <Column style={styles.row}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
        <Inline>
          <Wrap spread grow>
            <Text variant="lead">{FACTORS[factor].name}</Text>
            <Text tabular variant="lead">
              {factorValueText(factor, value)}
            </Text>
          </Wrap>
          <Icon name={open ? 'up' : 'down'} tone="action" />
        </Inline>
        {points !== null && <SubScoreBar points={points} />}
        <Text tone="neutral">{appraisal.sentences[factor]}</Text>
      </Tappable>
      {open && factor === 'upside' && analystTarget !== null && (
        <UpsideBars price={price} target={analystTarget} />
      )}
      {open && <BandTable factor={factor} value={value} />}
      {children}
    </Column>
  );
}

function SubScoreBar({ points }: { points: number }) {
  const tone = toneOfSign(points);
  const width = Math.abs(points) * PERCENT_PER_POINT;
  const left = points < 0 ? 50 - width : 50;
  return (
    <Inline accessible role="img" aria-label={`Scores ${signedText(points)}.`}>
      <View style={styles.track}>
        <View
          style={[styles.fill, { backgroundColor: tones[tone].line, left: `${left}%`, width: `${width}%` }]}
        />
        <View style={styles.zero} />
      </View>
      <Text tabular variant="strong" tone={tone} style={styles.points}>
        {signedText(points)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { borderTopColor: palette.border, borderTopWidth: 1, paddingTop: space.md },
  summary: { gap: space.xs },
  track: { backgroundColor: palette.raised, flex: 1, height: space.sm },
  fill: { height: '100%', position: 'absolute' },
  zero: {
    backgroundColor: palette.text,
    bottom: -3,
    left: '50%',
    marginLeft: -1,
    position: 'absolute',
    top: -3,
    width: 2,
  },
  points: { flexShrink: 0, minWidth: 20, textAlign: 'right' },
});
