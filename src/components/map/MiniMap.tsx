import {
  fitCamera,
  formatCoordinates,
  getAccessPoint,
  isAccessPointNamedAfterPlace,
  getMapBounds,
  type Place,
} from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_COLORS } from '../../constants/mapTheme';
import { RADII } from '../../constants/theme';
import { useCategory } from '../../hooks/catalog/useCatalog';
import { useCopyCoordinates } from '../../hooks/map/useCopyCoordinates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { AdaptiveMapView } from './AdaptiveMapView';
import { createPlacePin } from './createPlacePin';
import type { MapPin } from './mapTypes';
import { MapViewport } from './MapViewport';

/** The top inset leaves room for the selected pin, which stands above its coordinates. */
const FIT_INSETS = { top: 62, right: 48, bottom: 34, left: 48 };
const MAX_FIT_ZOOM = 8.5;

interface MiniMapProps {
  place: Place;
  /** Set for an unsaved place, which the Map tab cannot show. */
  isPreview?: boolean;
}

function createAccessPins({ accessPoint }: Place): MapPin[] {
  if (!accessPoint) return [];
  const { name, lat, lng } = accessPoint;
  return [{ id: 'access-point', label: name, lat, lng, color: MARKER_COLORS.accent, iconName: 'location' }];
}

function formatLocationLabel(place: Place): string {
  if (!place.accessPoint) return 'Coordinates';
  return isAccessPointNamedAfterPlace(place) ? 'Access point' : `Access from ${place.accessPoint.name}`;
}

export function MiniMap({ place, isPreview }: MiniMapProps) {
  const navigation = useNavigation();
  const category = useCategory(place.categoryId);
  const copyCoordinates = useCopyCoordinates();
  const pins = useMemo(
    () => [createPlacePin(place, category), ...createAccessPins(place)],
    [place, category],
  );
  const destination = getAccessPoint(place);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Show ${place.name} on the map`}
        disabled={isPreview}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Map', params: { placeId: place.id } }, { pop: true })
        }
      >
        <MapViewport aria-hidden style={styles.map}>
          {(size) => {
            const camera = fitCamera(getMapBounds(pins), { size, insets: FIT_INSETS, maxZoom: MAX_FIT_ZOOM });
            return (
              <AdaptiveMapView
                key={JSON.stringify(camera)}
                size={size}
                initialCamera={camera}
                pins={pins}
                selectedPinId={place.id}
              />
            );
          }}
        </MapViewport>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="label">{formatLocationLabel(place)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {formatCoordinates(destination)}
          </AppText>
        </View>
        <IconButton
          iconName="copy-outline"
          accessibilityLabel="Copy coordinates"
          onPress={() => copyCoordinates(destination)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  map: {
    height: 190,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    pointerEvents: 'none',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: 10,
  },
  text: { flex: 1 },
});
