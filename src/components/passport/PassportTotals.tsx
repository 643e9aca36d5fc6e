import { REGIONS, type Passport } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';

interface PassportTotalsProps {
  passport: Passport;
  /** Selects white text at a fixed size, for the shared image. */
  isOnPoster?: boolean;
}

export function PassportTotals({ passport, isOnPoster }: PassportTotalsProps) {
  const { visitedRegions, visitedParkCount, visitedPlaceCount, stamps } = passport;
  const maxFontSizeMultiplier = isOnPoster ? 1 : 1.3;
  const totals = [
    { value: `${visitedRegions.length} of ${REGIONS.length}`, label: 'regions' },
    { value: `${visitedParkCount} of ${stamps.length}`, label: 'national parks' },
    { value: `${visitedPlaceCount}`, label: visitedPlaceCount === 1 ? 'place done' : 'places done' },
  ];
  return (
    <View style={isOnPoster ? styles.posterTotals : styles.totals}>
      {totals.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`}>
          <AppText
            variant="heading"
            color={isOnPoster ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {value}
          </AppText>
          <AppText
            variant="secondary"
            color={isOnPoster ? 'onAccent' : 'textSecondary'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { minWidth: 112, gap: 18 },
  posterTotals: { minWidth: 104, gap: 10 },
});
