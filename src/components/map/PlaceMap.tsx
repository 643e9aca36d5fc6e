import type { MapSize, Place } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useCarSpot } from '../../hooks/carSpot/useCarSpot';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useDoneItemIds } from '../../hooks/list/useListItems';
import { useFilteredPlaces } from '../../hooks/map/useFilteredPlaces';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useMapLocation } from '../../hooks/map/useMapLocation';
import { useMapSource } from '../../hooks/map/useMapSource';
import { formatCount } from '../../utils/formatters';
import { MAX_OUTLINE_ZOOM } from '../../utils/outlineCamera';
import { AdaptiveMapView } from './AdaptiveMapView';
import { createPlacePin } from './createPlacePin';
import { EmptyFilterCard } from './EmptyFilterCard';
import { MapControls } from './MapControls';
import { MapFilterBar, type MapFilter } from './MapFilterBar';
import { MapPillButton } from './MapPillButton';
import { MapSourceButton } from './MapSourceButton';
import type { MapPin, PinCluster } from './mapTypes';
import { PinListSheet } from './PinListSheet';
import { PlacePreviewCard } from './PlacePreviewCard';

/** Keeps the map provider's logo and attribution uncovered. */
const ATTRIBUTION_HEIGHT = 30;

function usePlacePins(places: Place[]): MapPin[] {
  const { categoriesById } = useCatalog();
  const doneItemIds = useDoneItemIds();
  return useMemo(
    () =>
      places.map((place) =>
        createPlacePin(place, categoriesById.get(place.categoryId), doneItemIds.has(place.id)),
      ),
    [places, categoriesById, doneItemIds],
  );
}

interface PlaceMapProps {
  size: MapSize;
  /** The place that is selected and centred at first. */
  initialPlace: Place | undefined;
}

/** The guide's places on a map, with its filters, controls and preview card. */
export function PlaceMap({ size, initialPlace }: PlaceMapProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const userLocation = useMapLocation(useMapSource().source === 'outline');
  const carSpot = useCarSpot();
  const { filter, places, applyFilter } = useFilteredPlaces();
  const pins = usePlacePins(places);
  const cameraControls = useMapCamera(size, initialPlace);
  const { mapRef, camera, onCameraChange, showCoordinates, centerCoordinates, isInView } = cameraControls;
  const [selectedPlaceId, setSelectedPlaceId] = useState(initialPlace?.id);
  const [pinList, setPinList] = useState<{ pins: MapPin[]; isOpen: boolean }>({ pins: [], isOpen: false });
  const selectedPlace = places.find((place) => place.id === selectedPlaceId);
  const clearSelection = () => setSelectedPlaceId(undefined);

  function changeFilter(newFilter: MapFilter): void {
    const matchingPlaces = applyFilter(newFilter);
    clearSelection();
    if (matchingPlaces.length > 0 && !matchingPlaces.some(isInView)) showCoordinates(matchingPlaces);
  }

  function selectPin(pin: MapPin): void {
    setSelectedPlaceId(pin.id);
    if (!isInView(pin)) centerCoordinates(pin);
  }

  function expandCluster(cluster: PinCluster): void {
    if (cluster.expansionZoom > MAX_OUTLINE_ZOOM) setPinList({ pins: cluster.pins, isOpen: true });
    else showCoordinates(cluster.pins, cluster.expansionZoom);
  }

  return (
    <>
      <AdaptiveMapView
        ref={mapRef}
        isInteractive
        size={size}
        initialCamera={camera}
        pins={pins}
        selectedPinId={selectedPlaceId}
        userLocation={userLocation}
        carLocation={carSpot}
        onCameraChange={onCameraChange}
        onPress={clearSelection}
        onPinPress={selectPin}
        onClusterPress={expandCluster}
        onCarPress={() => navigation.navigate('FindMyCar')}
      />
      <View style={[styles.top, { top: insets.top + 6 }]}>
        <MapFilterBar filter={filter} onChange={changeFilter} />
        <View style={styles.pills}>
          <MapSourceButton />
          {pins.length > 0 && (
            <MapPillButton
              label={formatCount(pins.length, 'place')}
              iconName="list"
              onPress={() => setPinList({ pins, isOpen: true })}
            />
          )}
        </View>
      </View>
      <View style={styles.bottom}>
        <MapControls
          cameraControls={cameraControls}
          isCompact={selectedPlace !== undefined || places.length === 0}
        />
        {selectedPlace && (
          <PlacePreviewCard place={selectedPlace} userLocation={userLocation} onClose={clearSelection} />
        )}
        {places.length === 0 && (
          <EmptyFilterCard filter={filter} onClear={() => changeFilter({ kind: 'all' })} />
        )}
      </View>
      <PinListSheet
        {...pinList}
        onSelect={selectPin}
        onClose={() => setPinList({ ...pinList, isOpen: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  bottom: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: ATTRIBUTION_HEIGHT,
    gap: SPACING.gap,
    pointerEvents: 'box-none',
  },
});
