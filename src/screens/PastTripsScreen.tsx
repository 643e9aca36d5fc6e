import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PastTripRow } from '../components/trip/PastTripRow';
import { useTrips } from '../hooks/trips/useTrips';

export function PastTripsScreen() {
  const { trips } = useTrips();
  return (
    <Screen>
      <ScreenHeader title="Past trips" subtitle="Everywhere you’ve been" />
      <CardList
        data={trips.filter((trip) => !trip.active)}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item: trip }) => <PastTripRow trip={trip} />}
        ListEmptyComponent={
          <EmptyState
            iconName="time"
            title="No past trips"
            message="When you stop a trip, its feed is kept here for you alone."
          />
        }
      />
    </Screen>
  );
}
