import { getNewZealandDate, selectUpcomingDays, type WeatherReading } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ForecastColumn } from './ForecastColumn';
import { formatTemperature, WEATHER_APPEARANCES } from './weatherAppearance';

interface WeatherReadoutProps {
  reading: WeatherReading;
  now: Date;
  isNight: boolean;
}

export function WeatherReadout({ reading, now, isNight }: WeatherReadoutProps) {
  const { label, iconName, nightIconName = iconName } = WEATHER_APPEARANCES[reading.condition];
  const currentDate = getNewZealandDate(now);
  return (
    <View style={styles.readout}>
      <View accessible style={styles.current}>
        <View style={styles.temperature}>
          <Icon name={isNight ? nightIconName : iconName} size={30} color="onAccent" />
          <AppText variant="display" color="onAccent">
            {formatTemperature(reading.tempC)}
          </AppText>
        </View>
        <AppText variant="label" color="onAccent">
          {label}
        </AppText>
      </View>
      <View style={styles.forecast}>
        {selectUpcomingDays(reading.forecast, now).map((day) => (
          <ForecastColumn key={day.date} day={day} isToday={day.date === currentDate} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  temperature: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // `current` takes the spare width, so `forecast` grows only when it wraps to its own line.
  current: { flexGrow: 1000 },
  forecast: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around', gap: SPACING.gap },
});
