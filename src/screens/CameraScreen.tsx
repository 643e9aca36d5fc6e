import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CameraLayout } from '../components/camera/CameraLayout';
import { CameraSession } from '../components/camera/CameraSession';
import { BackButton } from '../components/common/BackButton';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { DARK_THEME, SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { ThemeContext } from '../contexts/ThemeContext';
import { useErrorToast } from '../hooks/common/useErrorToast';
import { cameraResultStore } from '../hooks/photos/cameraResultStore';
import { useCameraPermission } from '../hooks/photos/useCameraPermission';
import type { ScreenProps } from '../navigation/types';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { system } = useServices().device;
  const showError = useErrorToast();
  const isGranted = useCameraPermission();

  function returnPhoto(uri: string): void {
    cameraResultStore.setState({ requestId: route.params.requestId, uri });
    navigation.goBack();
  }

  return (
    <ThemeContext value={DARK_THEME}>
      <Screen hasLightStatusBar>
        <SafeAreaView style={styles.container}>
          <View style={styles.header}>
            <BackButton kind="close" />
          </View>
          {isGranted === undefined && <CameraLayout controls={null} />}
          {isGranted && <CameraSession onAccept={returnPhoto} />}
          {isGranted === false && (
            <ScrollContent>
              <EmptyState
                iconName="camera"
                title="Camera access needed"
                message="Allow the camera in Settings, or go back and choose a photo from your gallery."
              >
                <Button label="Open Settings" onPress={() => void system.openSettings().catch(showError)} />
              </EmptyState>
            </ScrollContent>
          )}
        </SafeAreaView>
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { alignItems: 'flex-start', paddingHorizontal: SPACING.gap, paddingVertical: 6 },
});
