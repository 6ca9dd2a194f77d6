import { StyleSheet, View } from 'react-native';

import { Wrap } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { palette, space, tones, typeScale } from '@/constants/theme';
import { MISSING, signedText, toneOfSign } from '@/utils/numberText';

import { FACTOR_KEYS } from '../bands';
import { FACTORS } from '../factors';
import type { Scoring } from '../score';
import { subScoresText } from '../whyText';
import { useIsRoomy } from './useIsRoomy';

const POINT_HEIGHT = 10;
const HALF_HEIGHT = 2 * POINT_HEIGHT;

/** The six sub-scores as bars above and below one line. */
export function SubScoreChart({ scoring }: { scoring: Scoring }) {
  const isRoomy = useIsRoomy();
  return (
    <Wrap accessible role="img" aria-label={subScoresText(scoring)} style={styles.chart}>
      {FACTOR_KEYS.map((factor) => {
        const points = scoring.factorScores[factor];
        const tone = toneOfSign(points);
        return (
          <View key={factor} style={[styles.column, isRoomy && styles.even]}>
            <View style={styles.plot}>
              <View style={styles.zero} />
              {points !== null && (
                <View style={[styles.bar, extentOf(points), { backgroundColor: tones[tone].line }]} />
              )}
            </View>
            <Text tabular variant="strong" tone={points === null ? undefined : tone} muted>
              {points === null ? MISSING : signedText(points)}
            </Text>
            <Text variant="small" muted style={styles.tag}>
              {FACTORS[factor].tag}
            </Text>
          </View>
        );
      })}
    </Wrap>
  );
}

// A 0 keeps a sliver, so that it differs from a missing factor.
function extentOf(points: number) {
  const height = Math.abs(points) * POINT_HEIGHT || space.xs;
  return { height, top: HALF_HEIGHT - (points > 0 ? height : points < 0 ? 0 : height / 2) };
}

const styles = StyleSheet.create({
  chart: { columnGap: 0 },
  column: { alignItems: 'center', flexGrow: 1, minWidth: space.xxl },
  even: { minWidth: 48 },
  plot: { alignItems: 'center', alignSelf: 'stretch', height: 2 * HALF_HEIGHT, marginBottom: space.xxs },
  zero: {
    backgroundColor: palette.border,
    height: 1,
    left: 0,
    position: 'absolute',
    right: 0,
    top: HALF_HEIGHT,
  },
  bar: { borderRadius: space.xxs, position: 'absolute', width: space.xl },
  tag: { fontSize: typeScale.label.fontSize, paddingHorizontal: space.xxs },
});
