import { isWeatherFresh, type WeatherSnapshot } from '@fantail/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getWeatherQuery } from '../../services/weather/weatherQuery';
import { useCurrentTime } from '../common/useCurrentTime';
import { useFetchedValue } from '../common/useFetchedValue';

interface Weather {
  snapshot: WeatherSnapshot | null;
  now: Date;
  isExpired: boolean;
  isLoading: boolean;
  refreshWeather: () => void;
}

/** Returns the stored weather. While the screen is focused, an expired snapshot is refreshed once a minute. */
export function useWeather(placeId: string): Weather {
  const query = getWeatherQuery(useServices(), placeId);
  const { value: snapshot, isPending, isRefreshing, refreshValue } = useFetchedValue(query);
  const isFocused = useIsFocused();
  const now = useCurrentTime(snapshot ? Date.parse(snapshot.fetchedAt) : 0);
  const isExpired = snapshot !== null && !isWeatherFresh(snapshot, now);

  function refreshWeather(): void {
    if (!isRefreshing) refreshValue();
  }

  const currentMinute = now.getMinutes();
  const refreshExpiredWeather = useEffectEvent(refreshWeather);
  useEffect(() => {
    if (isExpired && isFocused) refreshExpiredWeather();
  }, [isExpired, isFocused, currentMinute]);

  return { snapshot, now, isExpired, isLoading: isPending || isRefreshing, refreshWeather };
}
