import { getNewZealandDate, getTripDayNumber, type Trip } from '@fantail/domain';
import { View } from 'react-native';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useOpenShareUpdate } from '../../hooks/trips/useOpenShareUpdate';
import { useShareLink } from '../../hooks/trips/useShareLink';
import { useTripPlaces } from '../../hooks/trips/useTripPlaces';
import { joinDetails } from '../../utils/formatters';
import { Pill } from '../common/Pill';
import { SectionHeader } from '../common/SectionHeader';
import { NoSignalCard } from './NoSignalCard';
import { ShareLinkCard } from './ShareLinkCard';
import { TripFeedList } from './TripFeedList';
import { formatCheckOffCount } from './tripFormatters';
import { TripHero } from './TripHero';
import { TripMenu } from './TripMenu';

export function ActiveTrip({ trip }: { trip: Trip }) {
  const places = useTripPlaces(trip.id);
  const link = useShareLink(trip);
  const openShareUpdate = useOpenShareUpdate();
  const dayNumber = getTripDayNumber(trip.startedAt, getNewZealandDate(useCurrentTime()));
  return (
    <TripFeedList trip={trip}>
      <TripHero
        title={trip.title}
        subtitle={joinDetails(`Day ${dayNumber}`, formatCheckOffCount(places.length))}
        place={places[0]}
      >
        <View>
          <Pill label="Sharing" tone="success" iconName="radio-button-on" />
        </View>
        <TripMenu trip={trip} onReplaceLink={() => void link.replaceLink()} />
      </TripHero>
      <ShareLinkCard link={link} />
      <NoSignalCard trip={trip} />
      <SectionHeader
        title="Trip feed"
        iconName="footsteps"
        action={{ label: 'Share update', onPress: () => openShareUpdate() }}
      />
    </TripFeedList>
  );
}
