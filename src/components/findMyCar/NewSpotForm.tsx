import { ActivityIndicator, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIGHT_THEME, SPACING } from '../../constants/theme';
import type { CarSpotActions } from '../../hooks/carSpot/useCarSpotActions';
import { useCarSpotForm } from '../../hooks/carSpot/useCarSpotForm';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useIsAddingPhotos } from '../../hooks/photos/usePhotoInput';
import { EMPTY_CAR_SPOT_DETAILS, type CarSpotDetails } from '../../services/carSpot/carSpotSchemas';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { CarSpotFields } from './CarSpotFields';
import { CompassDial } from './CompassDial';
import { LocationNotice } from './LocationNotice';

export function NewSpotForm({ actions }: { actions: CarSpotActions }) {
  const { isLocating, saveFailure } = actions;
  const { control, handleSubmit, formState } = useCarSpotForm(EMPTY_CAR_SPOT_DETAILS);
  const isAddingPhoto = useIsAddingPhotos();
  const dialSize = useWindowDimensions().height * 0.2;
  useUnsavedChangesGuard(formState.isDirty || isLocating);

  function saveSpot(details: CarSpotDetails): void {
    Keyboard.dismiss();
    actions.saveSpot(details);
  }

  const footer = isLocating ? (
    <Button label="Cancel" variant="tinted" onPress={actions.cancelSave} />
  ) : (
    <Button
      label="Save Spot"
      iconName="location"
      isDisabled={isAddingPhoto}
      onPress={() => void handleSubmit(saveSpot)()}
    />
  );

  return (
    // A new key returns the form to its top, where the failure is explained.
    <FormContent key={saveFailure} footer={footer}>
      <LocationNotice saveFailure={saveFailure} />
      <GradientCard accessible aria-live="polite" gradient="car" style={styles.card}>
        <CompassDial size={dialSize}>
          {isLocating ? (
            <ActivityIndicator size="large" color={LIGHT_THEME.colors.onAccent} />
          ) : (
            <Icon name="car" size={dialSize * 0.28} color="onAccent" />
          )}
        </CompassDial>
        <AppText variant="heading" color="onAccent" isCentered style={styles.title}>
          {isLocating ? 'Finding you…' : 'Just parked?'}
        </AppText>
        <AppText color="onAccent" isCentered>
          {isLocating
            ? 'Stay by the car. Without signal, GPS can take half a minute.'
            : 'We’ll point the way back here.'}
        </AppText>
      </GradientCard>
      <View aria-hidden={isLocating} style={[styles.fields, isLocating && styles.lockedFields]}>
        <CarSpotFields control={control} />
      </View>
    </FormContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.section },
  fields: { gap: SPACING.gutter },
  lockedFields: { opacity: 0.4, pointerEvents: 'none' },
  title: { marginTop: 8 },
});
