import { getRouteLine, type RoutePlan } from '@fantail/domain';
import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GRADIENTS } from '../../constants/theme';
import { formatCount } from '../../utils/formatters';
import { OutlineMap } from '../map/OutlineMap';

interface PlanMapProps {
  plan: RoutePlan;
  isInteractive?: boolean;
  style: StyleProp<ViewStyle>;
}

export const PlanMap = memo(function PlanMap({ plan, isInteractive, style }: PlanMapProps) {
  const routeLine = getRouteLine(plan.segments);
  const endpointPins = plan.days
    .flatMap((day) => day.waypoints)
    .filter(({ kind }, index) => index === 0 || kind === 'finish')
    .map(({ kind, point: { name, lat, lng } }) => ({
      id: kind,
      lat,
      lng,
      label: name,
      color: GRADIENTS.parks[0],
      iconName: 'flag' as const,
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
      isInteractive={isInteractive}
      style={style}
    />
  );
});
