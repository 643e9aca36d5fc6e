import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';

interface LocalPhotoProps {
  /** Relative to the document directory. */
  path: string;
  contentFit?: ImageContentFit;
  accessibilityLabel?: string;
}

/** A stored photo that fills its parent. */
export function LocalPhoto({ path, contentFit = 'cover', accessibilityLabel }: LocalPhotoProps) {
  const { fileStore } = useServices().device;
  return (
    <Image
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      source={{ uri: fileStore.getUri(path) }}
      // The disk cache would keep a copy after the file is deleted.
      cachePolicy="memory"
      recyclingKey={path}
      contentFit={contentFit}
      style={StyleSheet.absoluteFill}
    />
  );
}
