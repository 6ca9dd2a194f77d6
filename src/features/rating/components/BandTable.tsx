import { StyleSheet } from 'react-native';

import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { palette, radius, space, tones } from '@/constants/theme';
import { signedText, toneOfSign } from '@/utils/numberText';

import { bandOf, BANDS, type FactorKey } from '../bands';
import { FACTORS, factorValueText, rangeText } from '../factors';

/** What a factor measures and its bands. With a value, it marks the band that holds it. */
export function BandTable({ factor, value = null }: { factor: FactorKey; value?: number | null }) {
  const current = value === null ? null : bandOf(factor, value);
  return (
    <Column>
      <Text muted>{FACTORS[factor].measures}</Text>
      <Column role="list" gap="xxs">
        {BANDS[factor].map((band) => (
          <Inline
            key={band.floor}
            accessible
            role="listitem"
            style={[styles.band, band === current && styles.current]}
          >
            <Column gap="xxs" grow>
              <Text>
                <Text variant="strong">{rangeText(factor, band)}</Text>
                <Text muted={band !== current}>{`: ${band.reads}`}</Text>
              </Text>
              {band === current && (
                <Text variant="strong" tone="action">{`This stock: ${factorValueText(factor, value)}`}</Text>
              )}
            </Column>
            <Text tabular variant="strong" tone={toneOfSign(band.points)}>
              {signedText(band.points)}
            </Text>
          </Inline>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  band: {
    backgroundColor: palette.inset,
    borderRadius: radius.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  current: { backgroundColor: tones.action.fill, borderColor: tones.action.line, borderWidth: 1 },
});
