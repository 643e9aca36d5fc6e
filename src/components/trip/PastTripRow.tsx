import type { Trip } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useTripPlaces } from '../../hooks/trips/useTripPlaces';
import { PlaceRow } from '../places/PlaceRow';
import { formatCheckOffCount, formatTripPeriod } from './tripFormatters';

export function PastTripRow({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const places = useTripPlaces(trip.id);
  return (
    <PlaceRow
      place={places[0]}
      title={trip.title}
      details={[formatTripPeriod(trip), formatCheckOffCount(places.length)]}
      onPress={() => navigation.navigate('PastTrip', { tripId: trip.id })}
    />
  );
}
