import {
  calculateSunTimes,
  formatElapsedTime,
  getAccessPoint,
  getNewZealandDate,
  type Place,
} from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { useWeather } from '../../hooks/weather/useWeather';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { PillButton } from '../common/PillButton';
import { SunTimesRow } from './SunTimesRow';
import { WeatherAttribution } from './WeatherAttribution';
import { WeatherPlaceholder } from './WeatherPlaceholder';
import { WeatherReadout } from './WeatherReadout';

export function WeatherCard({ place }: { place: Place }) {
  const { snapshot, now, isExpired, isLoading, refreshWeather } = useWeather(place.id);
  const location = getAccessPoint(place);
  const sunTimes = calculateSunTimes(location, getNewZealandDate(now));
  const isNight = sunTimes !== null && (now < sunTimes.sunrise || now > sunTimes.sunset);

  return (
    <View>
      <GradientCard gradient="weather" style={styles.card}>
        <AppText role="heading" variant="label" color="onAccent">
          Weather at {snapshot?.locationName ?? location.name}
        </AppText>
        {snapshot ? (
          <WeatherReadout reading={snapshot} now={now} isNight={isNight} />
        ) : (
          <WeatherPlaceholder isLoading={isLoading} onRetry={refreshWeather} />
        )}
        {snapshot && isExpired && (
          <PillButton
            tone="warning"
            iconName="time"
            trailingIconName={isLoading ? 'ellipsis-horizontal' : 'refresh'}
            label={`Last updated ${formatElapsedTime(snapshot.fetchedAt, now)}`}
            isLoading={isLoading}
            onPress={refreshWeather}
            style={styles.age}
          />
        )}
        {sunTimes && <SunTimesRow sunTimes={sunTimes} />}
      </GradientCard>
      {(snapshot !== null || isLoading) && <WeatherAttribution />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  age: { alignSelf: 'flex-start', marginVertical: -6 },
});
