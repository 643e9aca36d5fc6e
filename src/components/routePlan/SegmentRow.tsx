import type { RouteSegment } from '@fantail/domain';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatDuration } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { formatDrive } from './planText';
import { TimelineRow } from './TimelineRow';

export function SegmentRow({ segment }: { segment: RouteSegment }) {
  const styles = useStyles();
  const { mode, serviceName, origin, destination, distanceKm, durationMinutes, checkInMinutes } = segment;

  if (mode === 'road') {
    return (
      <TimelineRow>
        <Icon name="car" size={15} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.drive}>
          {formatDrive(distanceKm, durationMinutes)}
        </AppText>
      </TimelineRow>
    );
  }

  const crossingTime = formatDuration(durationMinutes - checkInMinutes);
  return (
    <TimelineRow>
      <View accessible style={styles.crossing}>
        <Icon name="boat" size={17} color="info" />
        <View style={styles.text}>
          <AppText variant="label" color="info">
            {serviceName}
          </AppText>
          <AppText variant="secondary">{`${origin.name} to ${destination.name}`}</AppText>
          <AppText variant="secondary">{`${crossingTime}, plus ${formatDuration(checkInMinutes)} check-in`}</AppText>
          {mode === 'passengerBoat' && <AppText variant="secondary">Passengers only, no vehicles</AppText>}
        </View>
      </View>
    </TimelineRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  drive: { flex: 1, paddingVertical: 9 },
  crossing: {
    flex: 1,
    flexDirection: 'row',
    gap: 8,
    marginVertical: 10,
    padding: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.infoTint,
  },
  text: { flex: 1 },
}));
