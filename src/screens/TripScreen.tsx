import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ActiveTrip } from '../components/trip/ActiveTrip';
import { NoActiveTrip } from '../components/trip/NoActiveTrip';
import { TripSkeleton } from '../components/trip/TripSkeleton';
import { useTrips } from '../hooks/trips/useTrips';

export function TripScreen() {
  const navigation = useNavigation();
  const { trips, activeTrip, isPending } = useTrips();

  function renderContent(): ReactElement {
    if (activeTrip) return <ActiveTrip key={activeTrip.id} trip={activeTrip} />;
    return isPending ? <TripSkeleton /> : <NoActiveTrip />;
  }

  return (
    <Screen>
      <ScreenHeader
        title="Trip"
        subtitle="Keep family and friends in the loop"
        iconName="paper-plane"
        trailing={
          trips.length > 0 && (
            <IconButton
              iconName="time-outline"
              accessibilityLabel="Past trips"
              onPress={() => navigation.navigate('PastTrips')}
            />
          )
        }
      />
      {renderContent()}
    </Screen>
  );
}
