import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';

const FRAME_ASPECT_RATIO = 3 / 4;

interface CameraLayoutProps extends PropsWithChildren {
  controls: ReactNode;
}

/** Shows `children` in the largest 3:4 frame that fits above `controls`. */
export function CameraLayout({ controls, children }: CameraLayoutProps) {
  const styles = useStyles();
  const [maxWidth, setMaxWidth] = useState<number>();
  return (
    <>
      <View
        style={styles.frameArea}
        onLayout={(event) => setMaxWidth(event.nativeEvent.layout.height * FRAME_ASPECT_RATIO)}
      >
        <View style={[styles.frameWidth, { maxWidth }]}>
          <View style={styles.frame}>{children}</View>
        </View>
      </View>
      <View style={styles.controls}>{controls}</View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frameArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frameWidth: { width: '100%' },
  frame: {
    aspectRatio: FRAME_ASPECT_RATIO,
    borderRadius: RADII.photo,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  controls: { minHeight: 108, justifyContent: 'center', padding: SPACING.gutter },
}));
