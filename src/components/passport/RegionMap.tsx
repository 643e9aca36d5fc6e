import { formatViewBox, MAINLAND_BOUNDS, REGION_PATHS } from '@fantail/domain';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface RegionMapProps {
  visitedRegions: string[];
  visitedColor: string;
  unvisitedColor: string;
  borderColor: string;
  style: StyleProp<ViewStyle>;
}

export function RegionMap({
  visitedRegions,
  visitedColor,
  unvisitedColor,
  borderColor,
  style,
}: RegionMapProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Regions visited: ${visitedRegions.join(', ') || 'none yet'}`}
      style={style}
    >
      <Svg width="100%" height="100%" viewBox={formatViewBox(MAINLAND_BOUNDS)}>
        {REGION_PATHS.map(({ region, path }) => (
          <Path
            key={region}
            d={path}
            fill={visitedRegions.includes(region) ? visitedColor : unvisitedColor}
            stroke={borderColor}
            strokeWidth={35}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
