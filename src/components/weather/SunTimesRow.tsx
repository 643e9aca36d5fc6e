import { formatNewZealandTime, type SunTimes } from '@fantail/domain';
import { View } from 'react-native';
import { Feather } from '../../constants/iconSets';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';

const SUN_EVENTS = [
  { name: 'sunrise', label: 'Sunrise' },
  { name: 'sunset', label: 'Sunset' },
] as const;

export function SunTimesRow({ sunTimes }: { sunTimes: SunTimes }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {SUN_EVENTS.map(({ name, label }) => (
        <View key={name} style={styles.event}>
          <Feather aria-hidden name={name} size={15} color={colors.onAccent} />
          <AppText variant="secondary" color="onAccent">
            {label} {formatNewZealandTime(sunTimes[name])}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 4,
    marginTop: 4,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.highlight,
  },
  event: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
