import { getDrivingDestinations, type NamedCoordinates, type PlanDay } from '@fantail/domain';
import { useState } from 'react';
import { useDirections } from '../../hooks/map/useDirections';
import { MAX_DIRECTIONS_WAYPOINTS } from '../../services/directions/createDirectionsUrls';
import { ActionSheet } from '../common/ActionSheet';
import { PillButton } from '../common/PillButton';

interface DirectionsPart {
  waypoints: NamedCoordinates[];
  destination: NamedCoordinates;
}

function splitIntoParts(points: NamedCoordinates[]): DirectionsPart[] {
  const partPoints = points.slice(0, MAX_DIRECTIONS_WAYPOINTS + 1);
  const destination = partPoints.at(-1);
  if (!destination) return [];
  return [
    { waypoints: partPoints.slice(0, -1), destination },
    ...splitIntoParts(points.slice(partPoints.length)),
  ];
}

function describeWaypoints({ waypoints }: DirectionsPart): string | undefined {
  return waypoints.length > 0 ? `Via ${waypoints.map(({ name }) => name).join(', ')}` : undefined;
}

export function DayDirectionsButton({ day, dayNumber }: { day: PlanDay; dayNumber: number }) {
  const { openDirections } = useDirections();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const parts = splitIntoParts(getDrivingDestinations(day));
  const [firstPart] = parts;
  if (!firstPart) return null;

  return (
    <>
      <PillButton
        label="Directions"
        accessibilityLabel={`Directions for day ${dayNumber}`}
        iconName="navigate"
        onPress={() => (parts.length === 1 ? openDirections(firstPart) : setIsSheetOpen(true))}
      />
      {parts.length > 1 && (
        <ActionSheet
          isOpen={isSheetOpen}
          title={`Day ${dayNumber} directions`}
          onClose={() => setIsSheetOpen(false)}
          actions={parts.map((part, index) => ({
            title: `Part ${index + 1}: to ${part.destination.name}`,
            subtitle: describeWaypoints(part),
            iconName: 'navigate',
            onPress: () => openDirections(part),
          }))}
        />
      )}
    </>
  );
}
