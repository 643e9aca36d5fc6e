import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme';
import type { MapCameraControls } from '../../hooks/map/useMapCamera';
import { useMapSource } from '../../hooks/map/useMapSource';
import { IconButton } from '../common/IconButton';
import { LocateButton } from './LocateButton';
import { ZoomButtons } from './ZoomButtons';

const MAX_TILE_ZOOM = 19;

interface MapControlsProps {
  cameraControls: MapCameraControls;
  /** Hides the zoom controls, to leave room for the map above a card on a small phone. */
  isCompact: boolean;
}

export function MapControls({ cameraControls, isCompact }: MapControlsProps) {
  const navigation = useNavigation();
  const { source } = useMapSource();
  const { camera, moveCamera, showPosition, showCountry } = cameraControls;
  return (
    <View style={styles.controls}>
      {!isCompact && (
        <ZoomButtons
          camera={camera}
          maxZoom={source === 'tiles' ? MAX_TILE_ZOOM : undefined}
          onChange={moveCamera}
        />
      )}
      <View style={styles.row}>
        {!isCompact && (
          <IconButton
            iconName="scan"
            accessibilityLabel="Show all of New Zealand"
            variant="floating"
            size={SIZES.touchTarget}
            onPress={showCountry}
          />
        )}
        <IconButton
          iconName="car"
          accessibilityLabel="Find My Car"
          variant="floating"
          size={SIZES.touchTarget}
          onPress={() => navigation.navigate('FindMyCar')}
        />
        <LocateButton onLocate={showPosition} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end', gap: 10, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: 10, pointerEvents: 'box-none' },
});
