import type { RouteSegment } from '@fantail/domain';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { describeCrossing, formatDrive } from './planText';
import { TimelineRow } from './TimelineRow';

export function SegmentRow({ segment }: { segment: RouteSegment }) {
  const styles = useStyles();
  const { mode, serviceName, distanceKm, durationMinutes } = segment;

  if (mode === 'road') {
    return (
      <TimelineRow>
        <Icon name="car" size={15} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.drive}>
          {formatDrive(distanceKm, durationMinutes)}
        </AppText>
      </TimelineRow>
    );
  }

  return (
    <TimelineRow>
      <View accessible style={styles.crossing}>
        <Icon name="boat" size={17} color="info" />
        <View style={styles.text}>
          <AppText variant="label" color="info" maxFontSizeMultiplier={1.5}>
            {serviceName}
          </AppText>
          {describeCrossing(segment).map((line) => (
            <AppText key={line} variant="secondary" maxFontSizeMultiplier={1.5}>
              {line}
            </AppText>
          ))}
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
