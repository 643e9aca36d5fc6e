import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PlacePicker } from '../components/places/PlacePicker';
import type { ScreenProps } from '../navigation/types';

export function ShareUpdatePlaceScreen({ navigation }: ScreenProps<'ShareUpdatePlace'>) {
  return (
    <Screen>
      <ScreenHeader title="Add a place" subtitle="Where is this update from?" />
      <PlacePicker
        onSelect={(place) => navigation.popTo('ShareUpdate', { placeId: place.id }, { merge: true })}
      />
    </Screen>
  );
}
