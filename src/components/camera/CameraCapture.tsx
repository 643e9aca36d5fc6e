import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useNativeViews } from '../../contexts/NativeViewsContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { CameraLayout } from './CameraLayout';
import type { CameraViewfinderHandle, CameraViewfinderProps } from './NativeCameraViewfinder';

const FLASH_MODES = {
  auto: { label: 'Auto', iconName: 'flash-outline', nextMode: 'on' },
  on: { label: 'On', iconName: 'flash', nextMode: 'off' },
  off: { label: 'Off', iconName: 'flash-off', nextMode: 'auto' },
} as const;

export type CameraSettings = Pick<CameraViewfinderProps, 'facing' | 'flash'>;

interface CameraCaptureProps {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onCapture: (uri: string) => void;
  onFailure: () => void;
}

export function CameraCapture({ settings, onSettingsChange, onCapture, onFailure }: CameraCaptureProps) {
  const styles = useStyles();
  const { CameraViewfinder } = useNativeViews();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<CameraViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const captureMutation = useMutation({
    mutationFn: (viewfinder: CameraViewfinderHandle) => viewfinder.takePhoto(),
    onSuccess: (uri) => onCapture(uri),
  });
  const { facing, flash } = settings;
  const flashMode = FLASH_MODES[flash];
  const isShutterDisabled = !isReady || captureMutation.isPending;

  const controls = (
    <View style={styles.controls}>
      <View style={styles.setting}>
        <IconButton
          iconName={flashMode.iconName}
          accessibilityLabel={`Flash: ${flashMode.label}`}
          color="text"
          size={48}
          onPress={() => onSettingsChange({ facing, flash: flashMode.nextMode })}
        />
        <AppText aria-hidden variant="pill" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {flashMode.label}
        </AppText>
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={isShutterDisabled}
        onPress={() => viewfinderRef.current && captureMutation.mutate(viewfinderRef.current)}
        style={[styles.shutterRing, isShutterDisabled && styles.disabled]}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.setting}>
        <IconButton
          iconName="camera-reverse-outline"
          accessibilityLabel={facing === 'back' ? 'Use front camera' : 'Use back camera'}
          color="text"
          size={48}
          isDisabled={captureMutation.isPending}
          onPress={() => onSettingsChange({ facing: facing === 'back' ? 'front' : 'back', flash })}
        />
        <AppText aria-hidden variant="pill" color="textSecondary" maxFontSizeMultiplier={1.3}>
          Flip
        </AppText>
      </View>
    </View>
  );

  return (
    <CameraLayout controls={controls}>
      {isFocused && (
        <CameraViewfinder
          ref={viewfinderRef}
          {...settings}
          onReady={() => setIsReady(true)}
          onFailure={onFailure}
        />
      )}
      {captureMutation.isError && (
        <View style={styles.notice}>
          <Notice
            tone="error"
            message="Couldn’t take the photo. Check this phone has space, then try again."
          />
        </View>
      )}
    </CameraLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  setting: { alignItems: 'center', gap: 4 },
  shutterRing: {
    width: 76,
    height: 76,
    padding: 4,
    borderWidth: 4,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
  },
  shutter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.onAccent },
  disabled: { opacity: 0.4 },
  notice: { padding: 10 },
}));
