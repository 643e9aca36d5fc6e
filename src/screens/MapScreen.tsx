import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen';
import { MapViewport } from '../components/map/MapViewport';
import { PlaceMap } from '../components/map/PlaceMap';
import { usePlace } from '../hooks/catalog/useCatalog';
import type { TabParamList } from '../navigation/types';

export function MapScreen({ route: { params } }: BottomTabScreenProps<TabParamList, 'Map'>) {
  const requestedPlace = usePlace(params?.placeId);
  // Each navigation with a placeId has a new params object, and resets the map even when the id is the same.
  const [request, setRequest] = useState({ params, count: 0 });
  if (params?.placeId && params !== request.params) setRequest({ params, count: request.count + 1 });

  return (
    <Screen>
      <MapViewport style={styles.map}>
        {(size) => <PlaceMap key={request.count} size={size} initialPlace={requestedPlace} />}
      </MapViewport>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
