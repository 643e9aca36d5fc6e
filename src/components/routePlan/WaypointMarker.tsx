import type { PlanWaypoint } from '@fantail/domain';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { PlaceThumbnail } from '../places/PlaceThumbnail';
import { TIMELINE_MARKER_SIZE } from './TimelineRow';

interface WaypointMarkerProps {
  waypoint: PlanWaypoint;
  /** The number of the stop's marker on the map. */
  stopNumber: number | null;
}

export function WaypointMarker({ waypoint: { kind, point, stop }, stopNumber }: WaypointMarkerProps) {
  const styles = useStyles();
  const { places, placesById } = useCatalog();
  if (kind === 'overnight') return <IconTile iconName="moon" tone="violet" size={TIMELINE_MARKER_SIZE} />;
  if (kind === 'finish') return <IconTile iconName="flag" tone="success" size={TIMELINE_MARKER_SIZE} />;

  const place = stop ? placesById.get(stop.placeId) : places.find(({ name }) => name === point.name);
  if (!place) return <IconTile iconName="location" size={TIMELINE_MARKER_SIZE} />;
  return (
    <View aria-hidden>
      <PlaceThumbnail place={place} size={TIMELINE_MARKER_SIZE} />
      {stopNumber !== null && (
        <View style={styles.badge}>
          <AppText variant="pill" color="onAccent" isCentered allowFontScaling={false}>
            {stopNumber}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -6,
    left: -7,
    minWidth: 22,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryButton,
  },
}));
