import { formatNewZealandTime, type PlanStop, type PlanWaypoint } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { describeWaypoint, getWaypointTitle } from './planText';
import { TimelineRow } from './TimelineRow';
import { WaypointMarker } from './WaypointMarker';

interface WaypointRowProps {
  waypoint: PlanWaypoint;
  stopNumber: number | null;
  onSelectStop: (stop: PlanStop) => void;
}

export function WaypointRow({ waypoint, stopNumber, onSelectStop }: WaypointRowProps) {
  const { stop, isAfterSunset, sunsetTime } = waypoint;
  const activityTitles =
    stop?.items.filter((item) => item.activityId !== null).map((item) => `• ${item.title}`) ?? [];
  const details = [describeWaypoint(waypoint), ...activityTitles].filter(Boolean);
  const warning = isAfterSunset && sunsetTime && `After sunset (${formatNewZealandTime(sunsetTime)})`;

  const row = (
    <TimelineRow marker={<WaypointMarker waypoint={waypoint} stopNumber={stopNumber} />}>
      <View style={styles.text}>
        <AppText variant="item" maxFontSizeMultiplier={1.5}>
          {getWaypointTitle(waypoint)}
        </AppText>
        {details.map((detail, index) => (
          <AppText key={index} variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {detail}
          </AppText>
        ))}
        {warning ? <Pill label={warning} tone="warning" iconName="warning" style={styles.warning} /> : null}
      </View>
      {stop && <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />}
    </TimelineRow>
  );

  if (!stop) return <View accessible>{row}</View>;
  return (
    <Touchable
      aria-label={`Stop ${stopNumber}: ${stop.name}`}
      accessibilityHint={[...details, warning].filter(Boolean).join('. ')}
      onPress={() => onSelectStop(stop)}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  warning: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: 4 },
});
