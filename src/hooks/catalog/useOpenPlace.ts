import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens Place Detail, with the sheet of `activityId` open when it is given. */
export function useOpenPlace(): (placeId: string, activityId?: string) => void {
  const navigation = useNavigation();
  return (placeId, activityId) => navigation.navigate('PlaceDetail', { placeId, activityId }, { pop: true });
}
