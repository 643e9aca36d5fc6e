import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { recoverGalleryRequest } from '../../services/photos/galleryRequest';
import { useErrorToast } from '../common/useErrorToast';

/** Reopens the form whose gallery selection Android did not deliver. `usePhotoInput` then adds the photos. */
export function useGalleryRecovery(): void {
  const services = useServices();
  const navigationContainer = use(NavigationContainerRefContext);
  const showError = useErrorToast();

  useEffect(() => {
    recoverGalleryRequest(services)
      .then((request) => request && navigationContainer?.resetRoot(JSON.parse(request.navigationStateJson)))
      .catch(showError);
  }, [services, navigationContainer, showError]);
}
