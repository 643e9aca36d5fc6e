import type { Place } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCategory } from '../../../hooks/catalog/useCatalog';
import { joinDetails } from '../../../utils/formatters';
import { Pill } from '../../common/Pill';
import { PlaceRow } from '../../places/PlaceRow';

export function EditorPlaceRow({ place, hasUnsavedChanges }: { place: Place; hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const category = useCategory(place.categoryId);
  return (
    <PlaceRow
      place={place}
      title={place.name}
      aria-label={`${place.name}, ${place.status}`}
      details={[
        joinDetails(category?.singularName, place.region),
        hasUnsavedChanges ? 'Unsaved changes' : '',
      ]}
      trailing={
        place.status === 'draft' && (
          <View aria-hidden style={styles.status}>
            <Pill label="Draft" tone="warning" />
          </View>
        )
      }
      onPress={() => navigation.navigate('EditorPlace', { placeId: place.id })}
    />
  );
}

const styles = StyleSheet.create({ status: { paddingHorizontal: 8 } });
