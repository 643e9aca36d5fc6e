import { createLinePath, getHighwayLines, hasIntersection, type MapBounds } from '@fantail/domain';
import memoizeOne from 'memoize-one';
import { G, Path } from 'react-native-svg';
import outline from '../../../../content/outline.json';
import roads from '../../../../content/roads.json';
import { getMapColors } from '../../../constants/mapTheme';
import { useTheme } from '../../../contexts/ThemeContext';

const MIN_HIGHWAY_ZOOM = 5.8;
const MIN_HIGH_DETAIL_ZOOM = 7;

const getHighwayPath = memoizeOne(() => getHighwayLines(roads).map(createLinePath).join(''));

function joinVisiblePaths(shapes: (MapBounds & { path: string })[], bounds: MapBounds): string {
  return shapes
    .filter((shape) => hasIntersection(shape, bounds))
    .map((shape) => shape.path)
    .join('');
}

function getLandPaths(bounds: MapBounds, zoom: number): { islands: string; lakes: string } {
  if (zoom < MIN_HIGH_DETAIL_ZOOM) return outline.lowDetail;
  const { islands, lakes } = outline.highDetail;
  return { islands: joinVisiblePaths(islands, bounds), lakes: joinVisiblePaths(lakes, bounds) };
}

interface TerrainProps {
  bounds: MapBounds;
  zoom: number;
  /** Map units per screen point. Stroke widths are multiplied by it to keep their size on screen. */
  resolution: number;
}

/** The land, lakes, region borders and highways within `bounds`, as SVG elements in map units. */
export function Terrain({ bounds, zoom, resolution }: TerrainProps) {
  const colors = getMapColors(useTheme());
  const { islands, lakes } = getLandPaths(bounds, zoom);
  const highwayWidth = (zoom - 4) * 0.42;
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path d={islands} stroke={colors.shallows} strokeWidth={zoom * 1.2 * resolution} />
      <Path d={islands} fill={colors.land} stroke={colors.shoreline} strokeWidth={0.7 * resolution} />
      <Path d={outline.regionBorders} stroke={colors.regionBorder} strokeWidth={0.7 * resolution} />
      <Path d={lakes} fill={colors.water} stroke={colors.shoreline} strokeWidth={0.6 * resolution} />
      {zoom >= MIN_HIGHWAY_ZOOM && (
        <Path d={getHighwayPath()} stroke={colors.highway} strokeWidth={highwayWidth * resolution} />
      )}
    </G>
  );
}
