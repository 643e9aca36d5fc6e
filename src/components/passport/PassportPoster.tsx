import type { Passport } from '@fantail/domain';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK_THEME, GRADIENTS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';
import { GradientCard } from '../common/GradientCard';
import { ParkStamp } from './ParkStamp';
import { PassportTotals } from './PassportTotals';
import { RegionMap } from './RegionMap';

const MIN_COLUMN_COUNT = 5;

/** The passport as one picture. It looks the same in both themes and at every text size. */
export function PassportPoster({ passport, ref }: { passport: Passport; ref: Ref<View> }) {
  const earnedStamps = passport.stamps.filter((stamp) => stamp.visitedAt !== null);
  // A second row of stamps takes its height from the map, so that the poster fits a small phone.
  const hasTwoRows = earnedStamps.length > MIN_COLUMN_COUNT;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(earnedStamps.length / 2));
  return (
    <View ref={ref} collapsable={false}>
      <GradientCard gradient="car" style={styles.poster}>
        <View style={styles.row}>
          <View style={styles.title}>
            <AppText variant="heading" color="onAccent" allowFontScaling={false}>
              My New Zealand
            </AppText>
            <AppText variant="secondary" color="onAccent" allowFontScaling={false}>
              A Fantail passport
            </AppText>
          </View>
          <BrandMark size={44} />
        </View>
        <View style={styles.row}>
          <RegionMap
            visitedRegions={passport.visitedRegions}
            visitedColor={DARK_THEME.colors.primary}
            unvisitedColor={DARK_THEME.colors.highlight}
            borderColor={GRADIENTS.car[0]}
            style={[styles.map, hasTwoRows && styles.shortMap]}
          />
          <PassportTotals passport={passport} isOnPoster />
        </View>
        <View style={styles.stamps}>
          {earnedStamps.map((stamp) => (
            <View key={stamp.park.id} style={[styles.stamp, { width: `${Math.floor(100 / columnCount)}%` }]}>
              <ParkStamp {...stamp} />
            </View>
          ))}
        </View>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  // Rounded corners would be transparent in the image, and some apps show those pixels as black.
  poster: { gap: 8, padding: SPACING.gutter, borderRadius: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  map: { flex: 1, height: 230 },
  shortMap: { height: 190 },
  stamps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  stamp: { padding: 2 },
});
