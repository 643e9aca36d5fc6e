import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ShareUpdateForm } from '../components/trip/ShareUpdateForm';
import { StartTripForm } from '../components/trip/StartTripForm';
import { TripSkeleton } from '../components/trip/TripSkeleton';
import { useLastDefinedValue } from '../hooks/common/useLastDefinedValue';
import { useTrips } from '../hooks/trips/useTrips';
import { useUpdateDraft } from '../hooks/trips/useUpdateDraft';
import type { ScreenProps } from '../navigation/types';

export function ShareUpdateScreen({ navigation, route: { params } }: ScreenProps<'ShareUpdate'>) {
  const { activeTrip, isPending } = useTrips();
  const { draft, saveDraft } = useUpdateDraft();
  // The form keeps its text when another device stops the trip.
  const lastActiveTrip = useLastDefinedValue(activeTrip);
  const trip = activeTrip ?? (lastActiveTrip && { ...lastActiveTrip, active: false });

  function renderContent(): ReactElement {
    if (isPending || draft === undefined) return <TripSkeleton />;
    if (!trip) return <StartTripForm isFollowedByUpdate />;
    return (
      <ShareUpdateForm
        trip={trip}
        placeId={params?.placeId}
        draft={draft}
        onDraftChange={saveDraft}
        onRemovePlace={() => navigation.setParams({ placeId: undefined })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Share update"
        subtitle={isPending ? undefined : (trip?.title ?? 'Start a trip first')}
        backKind="close"
      />
      {renderContent()}
    </Screen>
  );
}
