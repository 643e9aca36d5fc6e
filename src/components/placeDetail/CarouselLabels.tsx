import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import type { ViewerPhoto } from '../../navigation/routes/guideRoutes';
import { joinDetails } from '../../utils/formatters';
import { Pill } from '../common/Pill';
import { PillButton } from '../common/PillButton';
import { SHEET_OVERLAP } from './HeroLayout';

interface CarouselLabelsProps {
  photos: ViewerPhoto[];
  currentIndex: number;
  loadedUrls: ReadonlySet<string>;
  onPress: () => void;
}

/** Credits the picture that is visible, which is the illustration until the current photo has loaded. */
export function CarouselLabels({ photos, currentIndex, loadedUrls, onPress }: CarouselLabelsProps) {
  const photo = photos[currentIndex];
  return (
    <View style={styles.row}>
      {photo && loadedUrls.has(photo.url) ? (
        <PillButton
          tone="overlay"
          iconName={photo.credit ? 'camera' : 'people'}
          label={joinDetails(photo.credit?.author ?? photo.caption, photo.credit?.licenseName)}
          onPress={onPress}
          style={styles.credit}
        />
      ) : (
        <Pill tone="overlay" label="Illustration" style={styles.credit} />
      )}
      {photo && loadedUrls.size > 0 && (
        <PillButton
          tone="overlay"
          iconName="images"
          label={`${currentIndex + 1} / ${photos.length}`}
          accessibilityLabel={`View photo ${currentIndex + 1} of ${photos.length} full screen`}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: SHEET_OVERLAP + 2,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    pointerEvents: 'box-none',
  },
  credit: { flexShrink: 1, alignSelf: 'center' },
});
