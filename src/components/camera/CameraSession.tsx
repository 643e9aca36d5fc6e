import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { CameraCapture, type CameraSettings } from './CameraCapture';
import { CameraLayout } from './CameraLayout';

/** Takes a photo and shows it for review. `onAccept` becomes responsible for the temporary file. */
export function CameraSession({ onAccept }: { onAccept: (uri: string) => void }) {
  const { crashReporter, device } = useServices();
  const [settings, setSettings] = useState<CameraSettings>({ facing: 'back', flash: 'auto' });
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isAccepted = useRef(false);

  useEffect(() => {
    if (photoUri === null) return;
    return () => {
      if (!isAccepted.current) device.photos.deleteSourcePhoto(photoUri).catch(crashReporter.recordError);
    };
  }, [photoUri, device, crashReporter]);

  function acceptPhoto(uri: string): void {
    if (isAccepted.current) return;
    isAccepted.current = true;
    onAccept(uri);
  }

  if (hasFailed)
    return (
      <ScrollContent>
        <EmptyState
          iconName="camera"
          tone="warning"
          title="The camera didn’t start"
          message="Another app may be using it. You can also go back and choose a photo from your gallery."
        >
          <Button label="Try again" onPress={() => setHasFailed(false)} />
        </EmptyState>
      </ScrollContent>
    );

  if (photoUri === null)
    return (
      <CameraCapture
        settings={settings}
        onSettingsChange={setSettings}
        onCapture={setPhotoUri}
        onFailure={() => setHasFailed(true)}
      />
    );

  return (
    <CameraLayout
      controls={
        <ButtonRow>
          <Button label="Retake" variant="tinted" iconName="refresh" onPress={() => setPhotoUri(null)} />
          <Button label="Use photo" iconName="checkmark" onPress={() => acceptPhoto(photoUri)} />
        </ButtonRow>
      }
    >
      <Image
        accessible
        accessibilityLabel="Your photo"
        source={{ uri: photoUri }}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  );
}
