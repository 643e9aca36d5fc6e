import type { Trip, TripEvent } from '@fantail/domain';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTripFeed, type FeedItem } from '../../hooks/trips/useTripFeed';
import { CardList } from '../common/CardList';
import { EventSheet } from './EventSheet';
import { OwnEventCard } from './OwnEventCard';
import { TripFeedFooter } from './TripFeedFooter';

/** The owner's view of a trip's events. `children` scroll above them. */
export function TripFeedList({ trip, children }: PropsWithChildren<{ trip: Trip }>) {
  const feed = useTripFeed(trip);
  // The event stays selected while the sheet closes.
  const [selection, setSelection] = useState<{ event: TripEvent; isOpen: boolean } | null>(null);

  function openEventSheet({ event, unsentEvent }: FeedItem): void {
    // The photo of an unsent event has no URL for the viewer yet.
    setSelection({ event: unsentEvent ? { ...event, photoKey: null } : event, isOpen: true });
  }

  return (
    <>
      <CardList
        data={feed.items}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <OwnEventCard item={item} onPress={() => openEventSheet(item)} />}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListFooterComponent={<TripFeedFooter feed={feed} isTripActive={trip.active} />}
        ListFooterComponentStyle={feed.items.length > 0 && styles.footer}
      />
      {selection && (
        <EventSheet {...selection} onClose={() => setSelection({ ...selection, isOpen: false })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: 4 },
  footer: { marginTop: SPACING.gap },
});
