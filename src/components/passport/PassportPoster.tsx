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

/** The passport as one picture. It looks the same in both themes and at every text size. */
export function PassportPoster({ passport, ref }: { passport: Passport; ref: Ref<View> }) {
  const earnedStamps = passport.stamps.filter((stamp) => stamp.visitedAt !== null);
  const stampWidth = earnedStamps.length > 4 ? '20%' : '25%';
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
            style={styles.map}
          />
          <PassportTotals passport={passport} isOnPoster />
        </View>
        <View style={styles.stamps}>
          {earnedStamps.map((stamp) => (
            <View key={stamp.park.id} style={[styles.stamp, { width: stampWidth }]}>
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
  stamps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  stamp: { padding: 2 },
});
