import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';
import { PlaceRow } from '../places/PlaceRow';

interface UpdatePlaceFieldProps {
  placeId: string | undefined;
  onRemove: () => void;
}

export function UpdatePlaceField({ placeId, onRemove }: UpdatePlaceFieldProps) {
  const navigation = useNavigation();
  const place = usePlace(placeId);
  const openPicker = () => navigation.navigate('ShareUpdatePlace');
  return (
    <View style={styles.field}>
      <AppText role="heading" variant="label">
        Place (optional)
      </AppText>
      {place ? (
        <PlaceRow
          role="button"
          aria-label={`Change place, now ${place.name}`}
          place={place}
          title={place.name}
          details={[place.region]}
          trailing={
            <IconButton
              iconName="close"
              accessibilityLabel="Remove place"
              variant="plain"
              onPress={onRemove}
            />
          }
          onPress={openPicker}
        />
      ) : (
        <RowGroup>
          <MenuRow
            title="Add a place"
            subtitle="Followers see it on the map"
            iconName="location"
            onPress={openPicker}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
