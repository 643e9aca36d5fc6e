import type { PlanDay, PlanStop } from '@fantail/domain';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DayDirectionsButton } from './DayDirectionsButton';
import { formatDrivingTotals, formatPlanDate } from './planText';
import { SegmentRow } from './SegmentRow';
import { TimelineRow } from './TimelineRow';
import { WaypointRow } from './WaypointRow';

interface DayCardProps {
  day: PlanDay;
  dayNumber: number;
  /** All stops of the plan, in visiting order. */
  stops: PlanStop[];
  onSelectStop: (stop: PlanStop) => void;
}

export function DayCard({ day, dayNumber, stops, onSelectStop }: DayCardProps) {
  const [first, second] = day.waypoints;
  const startsAtStop = first?.kind === 'start' && second?.segments.length === 0;
  const waypoints = startsAtStop ? day.waypoints.slice(1) : day.waypoints;
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="section" maxFontSizeMultiplier={1.5}>
            {`Day ${dayNumber}`}
          </AppText>
          <DayDirectionsButton day={day} dayNumber={dayNumber} />
        </View>
        <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.summary}>
          {joinDetails(formatPlanDate(day.date), formatDrivingTotals(day))}
        </AppText>
      </View>
      <View>
        {waypoints.map((waypoint, index) => (
          <Fragment key={index}>
            {index > 0 && waypoint.segments.length === 0 && <TimelineRow />}
            {waypoint.segments.map((segment, segmentIndex) => (
              <SegmentRow key={segmentIndex} segment={segment} />
            ))}
            <WaypointRow
              waypoint={waypoint}
              stopNumber={waypoint.stop && stops.indexOf(waypoint.stop) + 1}
              onSelectStop={onSelectStop}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingTop: 4 },
  titleRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  summary: { marginTop: -6, pointerEvents: 'none' },
});
