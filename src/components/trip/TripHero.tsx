import { DEFAULT_TRIP_ILLUSTRATION_ID, type Place } from '@fantail/domain';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Scrim } from '../common/Scrim';
import { Illustration } from '../places/Illustration';
import { PlacePicture } from '../places/PlacePicture';

const MIN_HEIGHT = 172;
/** A longer title is set smaller, so that it leaves some of the picture uncovered. */
const MAX_HEADING_LENGTH = 36;

interface TripHeroProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  place: Place | undefined;
}

/** A trip's title on a picture of `place`. `children` form the row at the top. */
export function TripHero({ title, subtitle, place, children }: TripHeroProps) {
  const minHeight = Math.max(MIN_HEIGHT, useWindowDimensions().width * 0.48);
  return (
    <View style={[styles.hero, { minHeight }]}>
      {place ? (
        <PlacePicture place={place} style={StyleSheet.absoluteFill} />
      ) : (
        <Illustration illustrationId={DEFAULT_TRIP_ILLUSTRATION_ID} />
      )}
      <View style={styles.topRow}>{children}</View>
      <View style={styles.text}>
        <Scrim height="175%" />
        <AppText
          role="heading"
          variant={title.length > MAX_HEADING_LENGTH ? 'section' : 'heading'}
          color="onAccent"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant="secondary" color="onAccent" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    gap: 14,
    borderRadius: RADII.photo,
    overflow: 'hidden',
  },
  topRow: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingTop: 4,
  },
  title: {
    textShadowColor: 'rgba(0, 0, 0, 0.6)',
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 6,
  },
  text: { paddingHorizontal: 16, paddingVertical: 14 },
});
