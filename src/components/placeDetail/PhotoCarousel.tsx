import type { Place } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { useIllustrationId } from '../../hooks/catalog/useIllustrationId';
import { useFailedPhotoUrls } from '../../hooks/photos/useFailedPhotoUrls';
import type { ViewerPhoto } from '../../navigation/routes/guideRoutes';
import { RemotePhoto } from '../common/RemotePhoto';
import { Scrim } from '../common/Scrim';
import { Illustration } from '../places/Illustration';
import { CarouselLabels } from './CarouselLabels';

const PAN_ACTIVATION_DISTANCE = 10;
const BACK_GESTURE_EDGE_WIDTH = 24;

interface PhotoCarouselProps {
  place: Place;
  communityPhotos: ViewerPhoto[];
  height: number;
}

/** Leaves vertical drags to the page, and drags from the left edge to the back gesture. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_EDGE_WIDTH });
}

/** The guide's photos and then the community's, each fading in over the illustration. Failed photos are omitted. */
export function PhotoCarousel({ place, communityPhotos, height }: PhotoCarouselProps) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const illustrationId = useIllustrationId(place);
  const { failedUrls, markFailed } = useFailedPhotoUrls();
  const [loadedUrls, setLoadedUrls] = useState<ReadonlySet<string>>(() => new Set());
  const [scrollIndex, setScrollIndex] = useState(0);
  const shouldRenderSlides = useDeferredValue(true, false);

  const guidePhotos = place.photoUrls.map((url, index) => ({ url, credit: place.photoCredits[index] }));
  const photos = [...guidePhotos, ...communityPhotos].filter(({ url }) => !failedUrls.includes(url));
  const currentIndex = Math.max(0, Math.min(scrollIndex, photos.length - 1));

  function openViewer(): void {
    navigation.navigate('PhotoViewer', { photos, initialIndex: currentIndex });
  }

  const tapGesture = Gesture.Tap()
    .enabled(loadedUrls.size > 0)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onStart(() => openViewer());

  function renderSlide({ item: url }: { item: string }): ReactElement {
    return (
      <View style={styles.slide}>
        <Illustration illustrationId={illustrationId} />
        <RemotePhoto
          url={url}
          size="full"
          onLoad={() => setLoadedUrls((urls) => new Set(urls).add(url))}
          onError={() => markFailed(url)}
        />
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <Illustration illustrationId={illustrationId} />
      {shouldRenderSlides && photos.length > 0 && (
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false}>
            <Carousel
              data={photos.map(({ url }) => url)}
              keyExtractor={(url) => url}
              renderItem={renderSlide}
              loop={false}
              overscrollEnabled={false}
              renderWindowSize={2}
              onConfigurePanGesture={configurePanGesture}
              onProgressChange={(progress) => setScrollIndex(Math.round(progress))}
              style={{ width, height }}
            />
          </View>
        </GestureDetector>
      )}
      <Scrim edge="top" height="42%" />
      <CarouselLabels
        photos={photos}
        currentIndex={currentIndex}
        loadedUrls={loadedUrls}
        onPress={openViewer}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, slide: { flex: 1, pointerEvents: 'box-only' } });
