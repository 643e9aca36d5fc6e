import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionHeader } from '../components/common/SectionHeader';
import { DeleteTripButton } from '../components/trip/DeleteTripButton';
import { PendingStopNotice } from '../components/trip/PendingStopNotice';
import { TripFeedList } from '../components/trip/TripFeedList';
import { formatCheckOffCount, formatTripPeriod } from '../components/trip/tripFormatters';
import { TripHero } from '../components/trip/TripHero';
import { useTripPlaces } from '../hooks/trips/useTripPlaces';
import { useTrips } from '../hooks/trips/useTrips';
import type { ScreenProps } from '../navigation/types';
import { joinDetails } from '../utils/formatters';

export function PastTripScreen({ route: { params } }: ScreenProps<'PastTrip'>) {
  const trip = useTrips().trips.find(({ id }) => id === params.tripId);
  const places = useTripPlaces(params.tripId);
  return (
    <Screen>
      <ScreenHeader
        title="Past trip"
        subtitle={trip && formatTripPeriod(trip)}
        trailing={trip && <DeleteTripButton trip={trip} />}
      />
      {trip ? (
        <TripFeedList trip={trip}>
          <PendingStopNotice tripId={trip.id} />
          <TripHero
            title={trip.title}
            subtitle={joinDetails('Finished', formatCheckOffCount(places.length))}
            place={places[0]}
          />
          <SectionHeader title="Trip feed" iconName="footsteps" />
        </TripFeedList>
      ) : (
        <EmptyState iconName="trash" title="This trip has been deleted" />
      )}
    </Screen>
  );
}
