import {
  formatAge,
  formatEventTime,
  getNewZealandDate,
  getNoSignalNotice,
  getTripDayNumber,
  getTripRoute,
  type SharedTrip,
} from '@fantail/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { formatCount, joinDetails, preventLineBreaks } from '../../utils/formatters';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { RowText } from '../common/RowText';
import { SectionHeader } from '../common/SectionHeader';
import { OutlineMap } from '../map/OutlineMap';
import { TripHero } from './TripHero';

export function SharedTripHeader({ trip }: { trip: SharedTrip }) {
  const { visitedPlaces, lastHeardAt } = trip;
  const now = useCurrentTime();
  const route = useMemo(() => getTripRoute(visitedPlaces), [visitedPlaces]);
  const latestPlace = usePlace(route.at(-1)?.id);
  const notice = getNoSignalNotice(trip, now);
  const subtitle = joinDetails(
    `Day ${getTripDayNumber(trip.startedAt, getNewZealandDate(now))}`,
    visitedPlaces.length > 0 && `${formatCount(visitedPlaces.length, 'place')} so far`,
  );

  return (
    <View style={styles.header}>
      <TripHero title={trip.title} subtitle={subtitle} place={latestPlace} />
      <Card style={styles.status}>
        <IconTile iconName="chatbubbles" tone={notice?.isOverdue ? 'warning' : 'success'} />
        <RowText
          title={`Last heard from ${preventLineBreaks(formatAge(lastHeardAt, now))}`}
          subtitle={`${formatEventTime(lastHeardAt, now)} NZ\u00a0time`}
        />
      </Card>
      {notice && (
        <Notice
          tone={notice.isOverdue ? 'warning' : 'info'}
          iconName="cloud-offline"
          title={notice.title}
          message={notice.message}
        />
      )}
      {route.length > 0 && (
        <OutlineMap
          accessibilityLabel="Map of the places so far"
          fitCoordinates={visitedPlaces}
          routeLine={route}
          // Of two overlapping markers the first keeps its number, so the latest place comes first.
          numberedMarkers={visitedPlaces.map((place, index) => ({ ...place, number: index + 1 })).reverse()}
          style={styles.map}
        />
      )}
      <SectionHeader title="Trip feed" iconName="footsteps" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: 4 },
  status: { flexDirection: 'row', alignItems: 'center' },
  map: { height: 240, borderRadius: RADII.photo },
});
