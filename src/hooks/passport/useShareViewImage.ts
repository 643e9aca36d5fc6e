import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

interface ViewImageShare {
  shareImage: () => void;
  isSharing: boolean;
}

/** The view must set `collapsable={false}`, or it can be flattened away and have nothing to capture. */
export function useShareViewImage(viewRef: RefObject<View | null>): ViewImageShare {
  const { system } = useServices().device;
  const showError = useErrorToast();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const pathOrUri = await captureRef(viewRef, { format: 'png' });
      // The iOS module returns a file path, and the Android module a URI.
      const uri = pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
      await system.shareFile({ uri, mimeType: 'image/png' });
    },
    onError: showError,
  });
  return { shareImage: () => mutate(), isSharing: isPending };
}
