import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { CarSpotActions } from '../../hooks/carSpot/useCarSpotActions';
import { useUnsavedChangesGuard } from '../../hooks/common/useUnsavedChangesGuard';
import { useDirections } from '../../hooks/map/useDirections';
import type { ScreenProps } from '../../navigation/types';
import { formatAccuracy, isAccuracyPoor } from '../../services/carSpot/carGuidance';
import { EMPTY_CAR_SPOT_DETAILS, type CarSpot } from '../../services/carSpot/carSpotSchemas';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { CarCompass } from './CarCompass';
import { CarSpotCard } from './CarSpotCard';
import { LocationNotice } from './LocationNotice';

interface SavedSpotProps {
  spot: CarSpot;
  actions: CarSpotActions;
}

export function SavedSpot({ spot, actions }: SavedSpotProps) {
  const navigation = useNavigation<ScreenProps<'FindMyCar'>['navigation']>();
  const { openDirections } = useDirections();
  const { lat, lng, accuracyM } = spot;
  useUnsavedChangesGuard(actions.isLocating);

  // The draft has been saved, so the form must start empty after Clear.
  useEffect(() => navigation.setParams({ draftNote: undefined }), [navigation]);

  return (
    <>
      {/* A new key returns the content to its top, where a failure or a warning is shown. */}
      <ScrollContent key={`${spot.savedAt} ${actions.saveFailure}`}>
        <LocationNotice saveFailure={actions.saveFailure} />
        {isAccuracyPoor(accuracyM) && (
          <Notice
            title={
              accuracyM === null
                ? 'Saved, but the accuracy is unknown'
                : `Saved, but only to within ${formatAccuracy(accuracyM)}`
            }
            message="A note or photo will help you find the car. For a closer fix, save again in the open."
          />
        )}
        <CarCompass spot={spot} />
        <CarSpotCard spot={spot} />
        <ButtonRow>
          <Button
            label={actions.isLocating ? 'Locating…' : 'Save Spot'}
            variant="tinted"
            iconName="location-outline"
            isLoading={actions.isLocating}
            onPress={() => actions.saveSpot(EMPTY_CAR_SPOT_DETAILS)}
          />
          {actions.isLocating ? (
            <Button label="Cancel" variant="tinted" onPress={actions.cancelSave} />
          ) : (
            <Button label="Clear" variant="tinted" iconName="trash-outline" onPress={actions.clearSpot} />
          )}
        </ButtonRow>
      </ScrollContent>
      <BottomBar>
        <Button
          label="Navigate"
          iconName="walk"
          onPress={() => openDirections({ destination: { name: 'Your car', lat, lng }, mode: 'walking' })}
        />
      </BottomBar>
    </>
  );
}
