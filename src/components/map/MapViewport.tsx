import type { MapSize } from '@fantail/domain';
import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { getMapColors } from '../../constants/mapTheme';
import { createThemedStyles } from '../../contexts/ThemeContext';

interface MapViewportProps extends Omit<ViewProps, 'children'> {
  children: (size: MapSize) => ReactNode;
}

/** Measures itself and then renders `children`, because a map needs its size to choose the first camera. */
export function MapViewport({ style, children, ...viewProps }: MapViewportProps) {
  const [size, setSize] = useState<MapSize | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-viewport" onLayout={updateSize} style={[useStyles().viewport, style]} {...viewProps}>
      {size && children(size)}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  viewport: { overflow: 'hidden', backgroundColor: getMapColors(theme).water },
}));
