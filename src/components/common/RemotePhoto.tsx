import { Image, type ImageContentFit, type ImageLoadEventData } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { DURATIONS_MS } from '../../constants/theme';
import { usePhotoSource } from '../../hooks/photos/usePhotoSource';
import type { PhotoSize } from '../../services/photoCache/photoUrls';

interface RemotePhotoProps {
  url: string;
  /** Selects the width that is requested from a host that has several. */
  size: PhotoSize;
  contentFit?: ImageContentFit;
  /** Decodes the whole photo. By default it is decoded at the size of the view. */
  isZoomable?: boolean;
  onLoad?: (event: ImageLoadEventData) => void;
  /** Also called when the device is offline and the photo is not stored. */
  onError?: () => void;
}

/** Fills its parent, fades in when loaded, and draws nothing when loading fails. */
export function RemotePhoto({
  url,
  size,
  contentFit = 'cover',
  isZoomable,
  onLoad,
  onError,
}: RemotePhotoProps) {
  const { source, hasFailed, discardSource } = usePhotoSource(url, size);
  const reportFailure = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (hasFailed) reportFailure();
  }, [hasFailed, url]);

  if (!source) return null;
  return (
    <Image
      source={source}
      cachePolicy="memory"
      recyclingKey={url}
      contentFit={contentFit}
      allowDownscaling={!isZoomable}
      transition={DURATIONS_MS.normal}
      onLoad={onLoad}
      onError={discardSource}
      style={StyleSheet.absoluteFill}
    />
  );
}
