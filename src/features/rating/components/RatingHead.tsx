import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Wrap } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { countText, toneOfSign } from '@/utils/numberText';

import { RATINGS } from '../bands';
import type { Appraisal } from '../rateStock';
import type { Scoring } from '../score';
import { ratingBadge, ratingChangeText, scoreText } from '../verdictText';
import { spokenVerdict } from '../whyText';
import { ScoreScale } from './ScoreScale';

// The cautions' pill is as low as the others, and its target reaches over the rows either side.
const TARGET_OVERHANG = 11;

export type RatingHeadProps = {
  /** The scan before, when there is one. */
  previous?: Scoring | null;
  onCautions?: () => void;
};

/** The badge and the score, then what they alone would hide: a changed rating, and that there are cautions. */
export function RatingHead({ appraisal, previous, onCautions }: RatingHeadProps & { appraisal: Appraisal }) {
  const { rating, insufficientData, cautions } = appraisal;
  const { label, word } = RATINGS[rating];
  const hasChanged =
    previous && !previous.insufficientData && !insufficientData && previous.rating !== rating;
  const cautionCount = cautions.length > 0 && (
    <Badge label={countText(cautions.length, 'caution')} tone="caution" />
  );
  return (
    <Column gap="xs">
      <Wrap spread gap="xs" accessible role="img" aria-label={spokenVerdict(appraisal)}>
        <Badge large label={label} tone={ratingBadge(appraisal).tone} />
        <View style={styles.fitted}>
          <Wrap spread gap="xs">
            <Text variant="label">Score</Text>
            <Text tabular variant="verdict">
              {scoreText(appraisal)}
            </Text>
          </Wrap>
          <Text variant="small" tone={insufficientData ? 'caution' : undefined} muted>
            {insufficientData ? 'insufficient data' : `counts as ${word}`}
          </Text>
        </View>
      </Wrap>
      {(hasChanged || cautionCount) && (
        <Wrap style={styles.marks}>
          {hasChanged && (
            <Badge
              label={ratingChangeText(previous.rating, rating)}
              tone={toneOfSign(appraisal.score - previous.score)}
            />
          )}
          {cautionCount && onCautions ? (
            <Tappable onPress={onCautions} style={[styles.fitted, styles.target]}>
              {cautionCount}
            </Tappable>
          ) : (
            cautionCount
          )}
        </Wrap>
      )}
      {!insufficientData && <ScoreScale {...appraisal} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  fitted: { maxWidth: '100%' },
  marks: { zIndex: 1 },
  target: { marginVertical: -TARGET_OVERHANG, paddingVertical: TARGET_OVERHANG },
});
