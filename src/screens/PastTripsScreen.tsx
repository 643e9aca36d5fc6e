import { Button } from '../components/common/Button';
import { CardList } from '../components/common/CardList';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { IllustrationStack } from '../components/places/IllustrationStack';
import { PastTripRow } from '../components/trip/PastTripRow';
import { useTrips } from '../hooks/trips/useTrips';
import type { ScreenProps } from '../navigation/types';

export function PastTripsScreen({ navigation }: ScreenProps<'PastTrips'>) {
  const pastTrips = useTrips().trips.filter((trip) => !trip.active);
  return (
    <Screen>
      <ScreenHeader title="Past trips" subtitle="Everywhere you’ve been" />
      {pastTrips.length === 0 ? (
        <ScrollContent>
          <EmptyState
            picture={<IllustrationStack illustrationIds={['piha', 'cape-reinga', 'glenorchy']} />}
            title="No past trips"
            message="When you stop a trip, its feed is kept here. Only you can see it."
          >
            <Button label="Back to Trip" variant="tinted" onPress={navigation.goBack} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <CardList
          data={pastTrips}
          keyExtractor={(trip) => trip.id}
          renderItem={({ item: trip }) => <PastTripRow trip={trip} />}
        />
      )}
    </Screen>
  );
}
