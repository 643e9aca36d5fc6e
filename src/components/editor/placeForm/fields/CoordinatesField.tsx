import { formatCoordinates, isInNewZealand, parseCoordinates, type PlaceFormValues } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { CoordinatesFieldName } from '../../../../constants/placeFields';
import { RADII, SPACING } from '../../../../constants/theme';
import { useRequestLocation } from '../../../../hooks/location/useRequestLocation';
import { Button } from '../../../common/Button';
import { ButtonRow } from '../../../common/ButtonRow';
import { LocationMap } from './LocationMap';
import { PlaceTextField } from './PlaceTextField';

export function CoordinatesField({ name, placeId }: { name: CoordinatesFieldName; placeId: string }) {
  const navigation = useNavigation();
  const { control, setValue } = useFormContext<PlaceFormValues>();
  const { requestLocation, isLocating } = useRequestLocation();
  const parsedCoordinates = parseCoordinates(useWatch({ control, name }));
  const coordinates = parsedCoordinates && isInNewZealand(parsedCoordinates) ? parsedCoordinates : null;
  const subject = name === 'coordinates' ? 'the place' : 'the access point';

  async function setCurrentPosition(): Promise<void> {
    const position = await requestLocation();
    if (position) setValue(name, formatCoordinates(position), { shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <PlaceTextField
        name={name}
        placeholder="-44.67, 167.92"
        hint="Paste them from any map app."
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <ButtonRow>
        <Button
          label="Use map"
          accessibilityLabel={`Use map for ${subject}`}
          variant="tinted"
          iconName="map"
          onPress={() => navigation.navigate('EditorLocation', { placeId, fieldName: name, coordinates })}
        />
        <Button
          label="I’m here"
          accessibilityLabel={`I’m here at ${subject}`}
          variant="tinted"
          iconName="locate"
          isLoading={isLocating}
          onPress={setCurrentPosition}
        />
      </ButtonRow>
      {coordinates && (
        <LocationMap accessibilityLabel={`Map of ${subject}`} coordinates={coordinates} style={styles.map} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.gap },
  map: { height: 150, borderRadius: RADII.card },
});
