import { containsPoint, OUTLINE_BOUNDS, projectCoordinates, type Coordinates } from '@fantail/domain';
import { ActivityIndicator, View } from 'react-native';
import { RADII, SHADOWS, SIZES } from '../../constants/theme';
import { useFeedback } from '../../contexts/FeedbackContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { useRequestLocation } from '../../hooks/location/useRequestLocation';
import { IconButton } from '../common/IconButton';

export function LocateButton({ onLocate }: { onLocate: (coordinates: Coordinates) => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { showToast } = useFeedback();
  const { requestLocation, isLocating } = useRequestLocation();

  async function locateUser(): Promise<void> {
    const position = await requestLocation();
    if (!position) return;
    if (containsPoint(OUTLINE_BOUNDS, projectCoordinates(position))) onLocate(position);
    else showToast({ message: 'You’re not in New Zealand right now. See you soon!' });
  }

  if (isLocating) {
    return (
      <View accessible role="progressbar" aria-label="Finding your location" style={styles.progress}>
        <ActivityIndicator color={colors.primary} />
      </View>
    );
  }
  return (
    <IconButton
      iconName="locate"
      accessibilityLabel="Show my location"
      variant="floating"
      size={SIZES.touchTarget}
      onPress={() => void locateUser()}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
