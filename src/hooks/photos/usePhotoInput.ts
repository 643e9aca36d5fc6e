import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useId, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { SourcePhoto } from '../../services/device/PhotoProvider';
import { GALLERY_REQUEST_QUERY, pickGalleryPhotos } from '../../services/photos/galleryRequest';
import { importPhotos, type PhotoImport } from '../../services/photos/importPhotos';
import { formatCount } from '../../utils/formatters';
import { useErrorToast } from '../common/useErrorToast';
import { useStoredValue } from '../common/useStoredValue';
import { cameraResultStore } from './cameraResultStore';

const IMPORT_MUTATION_KEY = ['importPhotos'];

interface PhotoInputOptions {
  /** A directory under `users/UID` or `device`, without a trailing slash. Each kind of form has its own. */
  directory: string;
  /** The number of photos that can still be added. */
  maxCount: number;
  /** Receives relative paths. A file is deleted at the next launch unless a stored value contains its path. */
  onAdd: (paths: string[]) => void;
}

export interface PhotoInput {
  openCamera: () => void;
  openGallery: () => void;
  isProcessing: boolean;
  /** The reasons why photos of the last selection were not added. */
  errorMessages: string[];
}

/** Returns true while a photo is being stored. A form that is submitted in that time would lack the photo. */
export function useIsAddingPhotos(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}

export function usePhotoInput({ directory, maxCount, onAdd }: PhotoInputOptions): PhotoInput {
  const services = useServices();
  const navigation = useNavigation();
  const navigationContainer = use(NavigationContainerRefContext);
  const showError = useErrorToast();
  const requestId = useId();
  const isGalleryOpen = useRef(false);
  const galleryRequest = useStoredValue(GALLERY_REQUEST_QUERY);

  async function importSelection(photos: SourcePhoto[]): Promise<PhotoImport> {
    const result = await importPhotos(services, photos.slice(0, maxCount), directory);
    // The document picker of older Android versions ignores the selection limit.
    if (photos.length > maxCount)
      result.errorMessages.push(`There was room for only ${formatCount(maxCount, 'more photo')}.`);
    return result;
  }

  const importMutation = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: importSelection,
    onSuccess({ paths }) {
      if (paths.length > 0) onAdd(paths);
    },
    onError: showError,
  });
  const addPhotos = useEffectEvent((photos: SourcePhoto[]) => importMutation.mutate(photos));

  useEffect(
    () =>
      cameraResultStore.subscribe((result) => {
        if (result?.requestId === requestId) addPhotos([{ uri: result.uri, byteCount: null }]);
      }),
    [requestId],
  );

  useEffect(() => {
    if (galleryRequest?.directory !== directory || galleryRequest.recoveredPhotos.length === 0) return;
    addPhotos(galleryRequest.recoveredPhotos);
    services.queryStore.saveValue(GALLERY_REQUEST_QUERY, null).catch(services.crashReporter.recordError);
  }, [galleryRequest, directory, services]);

  return {
    openCamera() {
      Keyboard.dismiss();
      navigation.navigate('Camera', { requestId });
    },
    openGallery() {
      if (isGalleryOpen.current) return;
      isGalleryOpen.current = true;
      const navigationStateJson = JSON.stringify(navigationContainer?.getRootState());
      pickGalleryPhotos(services, { directory, navigationStateJson }, maxCount)
        .then((photos) => importMutation.mutate(photos), showError)
        .finally(() => {
          isGalleryOpen.current = false;
        });
    },
    isProcessing: importMutation.isPending,
    errorMessages: importMutation.data?.errorMessages ?? [],
  };
}
