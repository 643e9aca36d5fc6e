import { EMERGENCY_TEXT, type SharedTrip } from '@fantail/domain';
import { useTransition } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { SharedTripState } from '../../hooks/trips/useSharedTrip';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { Notice } from '../common/Notice';
import { SharedEventCard } from './SharedEventCard';
import { SharedTripHeader } from './SharedTripHeader';

interface SharedTripFeedProps {
  trip: SharedTrip;
  state: SharedTripState;
}

export function SharedTripFeed({ trip, state }: SharedTripFeedProps) {
  const [isRefreshing, startRefresh] = useTransition();
  return (
    <>
      {state.isRefreshFailed && (
        <View style={styles.failure}>
          <Notice
            iconName="cloud-offline"
            message="Couldn’t check for news, so this may be out of date. Pull down to try again."
          />
        </View>
      )}
      <CardList
        data={trip.events}
        keyExtractor={(event) => event.id}
        renderItem={({ item: event }) => <SharedEventCard event={event} />}
        refreshing={isRefreshing}
        onRefresh={() => startRefresh(async () => void (await state.refreshTrip()))}
        ListHeaderComponent={<SharedTripHeader trip={trip} />}
        ListEmptyComponent={
          <Notice
            tone="info"
            iconName="sparkles"
            title="Nothing to report just yet"
            message="Places, photos and updates will appear here."
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {trip.nextCursor !== null && (
              <Button
                label="Earlier in the trip"
                variant="tinted"
                isLoading={state.isLoadingOlderEvents}
                onPress={state.loadOlderEvents}
              />
            )}
            <Notice tone="neutral" iconName="information-circle" {...EMERGENCY_TEXT} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  footer: { gap: SPACING.gap, marginTop: SPACING.gap },
});
