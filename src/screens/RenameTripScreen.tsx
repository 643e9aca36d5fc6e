import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TripTitleForm } from '../components/trip/TripTitleForm';
import { useServices } from '../contexts/ServicesContext';
import type { ScreenProps } from '../navigation/types';

export function RenameTripScreen({ route: { params } }: ScreenProps<'RenameTrip'>) {
  const { trips } = useServices();
  return (
    <Screen>
      <ScreenHeader title="Rename trip" subtitle="Your link stays the same" backKind="close" />
      <TripTitleForm
        initialTitle={params.title}
        submitLabel="Save"
        onSave={(title) => trips.editTrip({ tripId: params.tripId, title })}
      />
    </Screen>
  );
}
