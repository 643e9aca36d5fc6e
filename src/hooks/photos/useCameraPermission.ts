import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';
import { useForegroundEffect } from '../common/useForegroundEffect';

/** Asks for permission on mount, and reads it again on return from Settings. Undefined until the user answers. */
export function useCameraPermission(): boolean | undefined {
  const { photos } = useServices().device;
  const showError = useErrorToast();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    photos.requestCameraPermission().then(setIsGranted, showError);
  }, [photos, showError]);

  // Android's prompt itself causes a return to the foreground, so asking again here would never end.
  useForegroundEffect(() => {
    if (isGranted === false) photos.hasCameraPermission().then(setIsGranted, showError);
  });

  return isGranted;
}
