import { getRouteLine, type RoutePlan } from '@fantail/domain';
import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GRADIENTS } from '../../constants/theme';
import { formatCount } from '../../utils/formatters';
import type { MapPin } from '../map/mapTypes';
import { OutlineMap } from '../map/OutlineMap';

interface PlanMapProps {
  plan: RoutePlan;
  isInteractive?: boolean;
  bottomInset?: number;
  style: StyleProp<ViewStyle>;
}

export const PlanMap = memo(function PlanMap({ plan, ...mapProps }: PlanMapProps) {
  const routeLine = getRouteLine(plan.segments);
  const waypoints = plan.days.flatMap((day) => day.waypoints);
  const startName = waypoints[0]?.point.name;
  const endpointPins = waypoints
    .filter(({ kind, point }, index) => index === 0 || (kind === 'finish' && point.name !== startName))
    .map(({ kind, point: { name, lat, lng } }): MapPin => ({
      id: kind,
      lat,
      lng,
      label: name,
      color: GRADIENTS.parks[0],
      iconName: kind === 'finish' ? 'flag' : 'location',
    }));
  return (
    <OutlineMap
      accessibilityLabel={`Map of your route, with ${formatCount(plan.stops.length, 'stop')}`}
      fitCoordinates={[...routeLine, ...endpointPins]}
      routeLine={routeLine}
      pins={endpointPins}
      numberedMarkers={plan.stops.map(({ placeId, lat, lng }, index) => ({
        id: placeId,
        lat,
        lng,
        number: index + 1,
      }))}
      {...mapProps}
    />
  );
});
