import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { ViewerPhoto } from '../../navigation/routes/guideRoutes';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ViewerCaption } from './ViewerCaption';

interface ViewerControlsProps {
  photos: ViewerPhoto[];
  currentIndex: number;
  onSelectIndex: (index: number) => void;
  /** Set while the current photo has failed. A slide cannot hold the button, because the gesture layer covers it. */
  onRetry?: () => void;
}

/** The bars over the gallery. The arrow buttons replace the swipe for screen reader and switch users. */
export function ViewerControls({ photos, currentIndex, onSelectIndex, onRetry }: ViewerControlsProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const photo = photos[currentIndex];
  return (
    <>
      <View style={[styles.topBar, { top: insets.top + 4 }]}>
        <BackButton kind="close" />
        {photos.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              iconName="chevron-back"
              accessibilityLabel="Previous photo"
              variant="plain"
              isDisabled={currentIndex === 0}
              onPress={() => onSelectIndex(currentIndex - 1)}
            />
            <AppText
              aria-live="polite"
              aria-label={`Photo ${currentIndex + 1} of ${photos.length}`}
              variant="label"
              maxFontSizeMultiplier={1.4}
            >
              {currentIndex + 1} / {photos.length}
            </AppText>
            <IconButton
              iconName="chevron-forward"
              accessibilityLabel="Next photo"
              variant="plain"
              isDisabled={currentIndex === photos.length - 1}
              onPress={() => onSelectIndex(currentIndex + 1)}
            />
          </View>
        )}
      </View>
      {photo && (onRetry || photo.credit || photo.caption) ? (
        <View style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, SPACING.gap) }]}>
          {onRetry ? (
            <Button label="Try again" iconName="refresh" onPress={onRetry} />
          ) : (
            <ViewerCaption photo={photo} />
          )}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  topBar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBackground,
  },
  bottomBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.section,
    paddingTop: SPACING.gutter,
    backgroundColor: colors.overlay,
  },
}));
