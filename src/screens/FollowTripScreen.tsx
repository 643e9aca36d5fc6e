import { NOT_SHARED_TEXT } from '@fantail/domain';
import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { SharedTripFeed } from '../components/trip/SharedTripFeed';
import { TripSkeleton } from '../components/trip/TripSkeleton';
import { useSharedTrip } from '../hooks/trips/useSharedTrip';
import type { ScreenProps } from '../navigation/types';

export function FollowTripScreen({ navigation, route }: ScreenProps<'FollowTrip'>) {
  const state = useSharedTrip(route.params.token);
  const { trip } = state;

  function renderContent(): ReactElement {
    if (trip) return <SharedTripFeed trip={trip} state={state} />;
    if (trip === undefined && state.isFetching) return <TripSkeleton />;
    return (
      <ScrollContent>
        {trip === null ? (
          <EmptyState iconName="unlink" {...NOT_SHARED_TEXT}>
            <Button
              label="Explore New Zealand"
              iconName="compass"
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          </EmptyState>
        ) : (
          <EmptyState
            iconName="cloud-offline"
            title="Couldn’t load this trip"
            message="Check your signal and try again."
          >
            <Button label="Try again" iconName="refresh" onPress={() => void state.refreshTrip()} />
          </EmptyState>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Shared trip"
        subtitle={trip ? `From ${trip.travellerName}` : 'Follow along from home'}
      />
      {renderContent()}
    </Screen>
  );
}
