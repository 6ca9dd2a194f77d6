import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { palette, radius, space, tones } from '@/constants/theme';
import { signedText } from '@/utils/numberText';

import { MAX_SCORE, RATING_BANDS, topScoreOf } from '../bands';
import type { Scoring } from '../score';

const MARKER_WIDTH = 6;
const SCORES = 2 * MAX_SCORE + 1;
const LOW_TO_HIGH = [...RATING_BANDS].reverse();

/** The five bands to scale, with a marker at the score. Its words are in the verdict's spoken label. */
export function ScoreScale({ score, rating }: Scoring) {
  const position = ((score + MAX_SCORE + 0.5) / SCORES) * 100;
  return (
    <Inline aria-hidden>
      <Text variant="small" muted>
        {signedText(-MAX_SCORE)}
      </Text>
      <View style={styles.track}>
        {LOW_TO_HIGH.map((band) => (
          <View
            key={band.rating}
            style={[
              styles.band,
              { flex: topScoreOf(band) - band.floor + 1, backgroundColor: tones[band.tone].line },
              band.rating !== rating && styles.otherBand,
            ]}
          />
        ))}
        <View style={[styles.marker, { left: `${position}%` }]} />
      </View>
      <Text variant="small" muted>
        {signedText(MAX_SCORE)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center', flex: 1, flexDirection: 'row', height: 20 },
  band: { borderColor: palette.card, borderRadius: radius.pill, borderWidth: 1, height: space.md },
  otherBand: { opacity: 0.35 },
  marker: {
    backgroundColor: palette.text,
    borderColor: palette.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    height: '100%',
    marginLeft: -MARKER_WIDTH / 2,
    position: 'absolute',
    width: MARKER_WIDTH,
  },
});
