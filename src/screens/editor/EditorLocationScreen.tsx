import { formatCoordinates, isInNewZealand } from '@fantail/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LocationMap } from '../../components/editor/placeForm/fields/LocationMap';
import type { ScreenProps } from '../../navigation/types';

export function EditorLocationScreen({ navigation, route }: ScreenProps<'EditorLocation'>) {
  const { placeId, fieldName } = route.params;
  const [coordinates, setCoordinates] = useState(route.params.coordinates);
  const text = coordinates && formatCoordinates(coordinates);
  const isOutsideNewZealand = coordinates !== null && !isInNewZealand(coordinates);

  return (
    <Screen>
      <ScreenHeader title="Pick the spot" subtitle="Zoom in, then tap the map" backKind="close" />
      <LocationMap
        accessibilityLabel="Map of New Zealand"
        coordinates={coordinates}
        isInteractive
        onPress={setCoordinates}
        style={styles.map}
      />
      <BottomBar>
        {isOutsideNewZealand ? (
          <FieldError message="That point is outside New Zealand" />
        ) : (
          <AppText variant="secondary" color="textSecondary" aria-live="polite" isCentered>
            {text ?? 'No point chosen yet'}
          </AppText>
        )}
        <Button
          label="Use this point"
          isDisabled={!coordinates || isOutsideNewZealand}
          onPress={() =>
            navigation.popTo('EditorPlace', { placeId, pickedField: { name: fieldName, value: text } })
          }
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
