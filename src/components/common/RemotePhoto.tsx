import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';
import { DURATIONS_MS } from '../../constants/theme';

export interface RemotePhotoProps {
  url: string;
  /** Selects the width that is requested from a host that has several. */
  size: 'card' | 'full';
  contentFit?: ImageContentFit;
  onLoad?: () => void;
  onError?: () => void;
}

// SCAFFOLD
/** Fills its parent, fades in when loaded, and draws nothing when loading fails. */
export function RemotePhoto({ url, contentFit = 'cover', onLoad, onError }: RemotePhotoProps) {
  return (
    <Image
      source={{ uri: url }}
      recyclingKey={url}
      contentFit={contentFit}
      transition={DURATIONS_MS.normal}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
