import type { MapCamera } from '@fantail/domain';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SHADOWS } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { MAX_OUTLINE_ZOOM, MIN_OUTLINE_ZOOM } from '../../utils/outlineCamera';
import { IconButton } from '../common/IconButton';

interface ZoomButtonsProps {
  camera: MapCamera;
  maxZoom?: number;
  onChange: (camera: MapCamera) => void;
  style?: StyleProp<ViewStyle>;
}

export function ZoomButtons({ camera, maxZoom = MAX_OUTLINE_ZOOM, onChange, style }: ZoomButtonsProps) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      <IconButton
        iconName="add"
        accessibilityLabel="Zoom in"
        variant="plain"
        isDisabled={camera.zoom >= maxZoom}
        onPress={() => onChange({ ...camera, zoom: camera.zoom + 1 })}
      />
      <View style={styles.divider} />
      <IconButton
        iconName="remove"
        accessibilityLabel="Zoom out"
        variant="plain"
        isDisabled={camera.zoom <= MIN_OUTLINE_ZOOM}
        onPress={() => onChange({ ...camera, zoom: camera.zoom - 1 })}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { borderRadius: RADII.pill, backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  divider: { height: 1, marginHorizontal: 10, backgroundColor: colors.border },
}));
