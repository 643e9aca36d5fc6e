import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { OutlineCamera } from '../../../hooks/map/useOutlineCamera';
import { useOutlineGestures } from '../../../hooks/map/useOutlineGestures';
import type { MapViewProps } from '../mapTypes';

interface GestureSurfaceProps extends PropsWithChildren, Pick<MapViewProps, 'size' | 'onPress'> {
  camera: OutlineCamera;
}

/** A pan or a pinch can start on a child. The tap target lies below the children, so they keep their own presses. */
export function GestureSurface({ camera, size, onPress, children }: GestureSurfaceProps) {
  const { panAndPinch, taps } = useOutlineGestures(camera, size, onPress);
  return (
    <GestureDetector gesture={panAndPinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={taps}>
          <View collapsable={false} style={styles.tapTarget} />
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ tapTarget: { flex: 1 } });
