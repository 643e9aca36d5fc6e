import { formatWeekday, type ForecastDay } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { formatTemperature, WEATHER_APPEARANCES } from './weatherAppearance';

interface ForecastColumnProps {
  day: ForecastDay;
  isToday: boolean;
}

export function ForecastColumn({ day, isToday }: ForecastColumnProps) {
  const { label, iconName } = WEATHER_APPEARANCES[day.condition];
  const dayName = isToday ? 'Today' : formatWeekday(day.date);
  const maxLabel = formatTemperature(day.maxC);
  const minLabel = formatTemperature(day.minC);
  return (
    <View
      accessible
      aria-label={`${dayName}: ${label}, high ${maxLabel}, low ${minLabel}`}
      style={styles.column}
    >
      <AppText variant="pill" color="onAccent" maxFontSizeMultiplier={1.6}>
        {isToday ? dayName : dayName.slice(0, 3)}
      </AppText>
      <Icon name={iconName} size={22} color="onAccent" />
      <AppText variant="pill" color="onAccent" maxFontSizeMultiplier={1.6}>
        {maxLabel}{' '}
        <AppText variant="pill" color="onAccent" maxFontSizeMultiplier={1.6} style={styles.minimum}>
          {minLabel}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 42, alignItems: 'center', gap: 4 },
  minimum: { fontFamily: FONT_FAMILIES.medium },
});
