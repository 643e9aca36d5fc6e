import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { SPACING } from '../../constants/theme';
import { useFailedPhotoUrls } from '../../hooks/photos/useFailedPhotoUrls';
import type { ViewerPhoto } from '../../navigation/routes/guideRoutes';
import { ViewerControls } from './ViewerControls';
import { ViewerSlide } from './ViewerSlide';

const MAX_ZOOM_SCALE = 4;
const DISMISS_PULL_DISTANCE = 100;

interface PhotoGalleryProps {
  initialPhotos: ViewerPhoto[];
  initialIndex: number;
  onDismiss: () => void;
}

/** Pinch or double-tap zooms, a horizontal swipe pages, a vertical pull dismisses and a tap toggles the controls. */
export function PhotoGallery({ initialPhotos, initialIndex, onDismiss }: PhotoGalleryProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const [photos, setPhotos] = useState(initialPhotos);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { failedUrls, markFailed, clearFailures } = useFailedPhotoUrls();
  const hasCurrentPhotoFailed = failedUrls.some((url) => url === photos[currentIndex]?.url);

  function selectIndex(index: number): void {
    setCurrentIndex(index);
    galleryRef.current?.setIndex(index);
  }

  /** The current photo stays so that it can be retried. Any other photo is omitted. */
  function handlePhotoError(photo: ViewerPhoto, index: number): void {
    if (index === currentIndex) return markFailed(photo.url);
    setPhotos((previousPhotos) => previousPhotos.filter((candidate) => candidate !== photo));
    if (index < currentIndex) selectIndex(currentIndex - 1);
  }

  function handleVerticalPull({ released, translateY }: { released: boolean; translateY: number }): void {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_PULL_DISTANCE) scheduleOnRN(onDismiss);
  }

  return (
    <View style={styles.container}>
      <Gallery
        ref={galleryRef}
        data={photos}
        keyExtractor={({ url }) => url}
        renderItem={(photo, index) => (
          <ViewerSlide
            url={photo.url}
            hasFailed={failedUrls.includes(photo.url)}
            onError={() => handlePhotoError(photo, index)}
          />
        )}
        initialIndex={initialIndex}
        windowSize={3}
        gap={SPACING.gutter}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        onIndexChange={setCurrentIndex}
        onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
        onVerticalPull={handleVerticalPull}
      />
      {(areControlsVisible || hasCurrentPhotoFailed) && (
        <ViewerControls
          photos={photos}
          currentIndex={currentIndex}
          onSelectIndex={selectIndex}
          onRetry={hasCurrentPhotoFailed ? clearFailures : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, backgroundColor: 'black' } });
