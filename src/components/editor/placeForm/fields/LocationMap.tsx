import type { Coordinates } from '@fantail/domain';
import type { ComponentProps } from 'react';
import { useTheme } from '../../../../contexts/ThemeContext';
import { OutlineMap } from '../../../map/OutlineMap';

interface LocationMapProps extends ComponentProps<typeof OutlineMap> {
  coordinates: Coordinates | null;
}

/** The outline map with at most one pin. */
export function LocationMap({ coordinates, ...mapProps }: LocationMapProps) {
  const { colors } = useTheme();
  const points = coordinates ? [coordinates] : [];
  return (
    <OutlineMap
      fitCoordinates={points}
      pins={points.map((point) => ({
        ...point,
        id: 'location',
        label: 'Chosen point',
        color: colors.primaryButton,
        iconName: 'location',
      }))}
      {...mapProps}
    />
  );
}
