import type { Place } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { useDirections } from '../../hooks/map/useDirections';
import { useOpenContribute } from '../../hooks/posts/useOpenContribute';
import { useOpenShareUpdate } from '../../hooks/trips/useOpenShareUpdate';
import { ActionTile } from './ActionTile';

export function PlaceActions({ place, isPreview }: { place: Place; isPreview: boolean }) {
  const { openPlaceDirections } = useDirections();
  const openContribute = useOpenContribute();
  const openShareUpdate = useOpenShareUpdate();
  return (
    <View style={styles.row}>
      <ActionTile
        label="Directions"
        iconName="navigate"
        tone="success"
        onPress={() => openPlaceDirections(place)}
      />
      <ActionTile
        label="Add yours"
        accessibilityHint="Add a tip, a thing to do or a photo"
        iconName="create"
        tone="info"
        isDisabled={isPreview}
        onPress={() => openContribute(place.id)}
      />
      <ActionTile
        label="Recommend"
        iconName="star"
        tone="warning"
        isDisabled={isPreview}
        onPress={() => openContribute(place.id, 'recommendation')}
      />
      <ActionTile
        label="Share update"
        accessibilityHint="Send an update to the people who follow your trip"
        iconName="paper-plane"
        tone="violet"
        isDisabled={isPreview}
        onPress={() => openShareUpdate(place.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginHorizontal: -8 } });
