import type { Place } from '@fantail/domain';
import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePostEnqueuedListener } from '../../hooks/placeDetail/usePostEnqueuedListener';
import { useSharePlace } from '../../hooks/placeDetail/useSharePlace';
import { useCommunityItems } from '../../hooks/posts/useCommunityItems';
import { SectionHeader } from '../common/SectionHeader';
import { MiniMap } from '../map/MiniMap';
import { CommunityPosts } from '../posts/CommunityPosts';
import { ActivitySheet } from './ActivitySheet';
import { ArticleList } from './ArticleList';
import { GoodToKnow } from './GoodToKnow';
import { HeroLayout, type HeroLayoutHandle } from './HeroLayout';
import { NearbyPlaces } from './NearbyPlaces';
import { PhotoCarousel } from './PhotoCarousel';
import { PlaceBottomBar } from './PlaceBottomBar';
import { PlaceOverview } from './PlaceOverview';
import { PlaceTabs } from './PlaceTabs';

const HERO_HEIGHT_FRACTION = 0.38;

interface PlaceDetailViewProps {
  place: Place;
  /** Omits the list, sharing, weather and Community Posts, which need a published place. */
  isPreview?: boolean;
  /** Holds the sheet of this activity open until `onActivityClose` clears it. */
  linkedActivityId?: string;
  onActivityClose?: () => void;
}

export function PlaceDetailView({
  place,
  isPreview = false,
  linkedActivityId,
  onActivityClose,
}: PlaceDetailViewProps) {
  const heroHeight = Math.round(useWindowDimensions().height * HERO_HEIGHT_FRACTION);
  const communityItems = useCommunityItems(place.id);
  const sharePlace = useSharePlace();
  const layoutRef = useRef<HeroLayoutHandle>(null);
  const postsSectionRef = useRef<View>(null);
  const [selectedActivityId, setSelectedActivityId] = useState<string>();
  // The first render has only the first screenful. React renders the remaining sections after it is displayed.
  const shouldRenderAllSections = useDeferredValue(true, false);

  usePostEnqueuedListener(place.id, () => layoutRef.current?.scrollToSection(postsSectionRef.current));

  function closeActivity(): void {
    setSelectedActivityId(undefined);
    if (linkedActivityId) onActivityClose?.();
  }

  return (
    <HeroLayout
      ref={layoutRef}
      title={place.name}
      heroHeight={heroHeight}
      hero={<PhotoCarousel place={place} communityPhotos={communityItems.photos} height={heroHeight} />}
      footer={<PlaceBottomBar place={place} isPreview={isPreview} />}
      onShare={isPreview ? undefined : () => sharePlace(place)}
    >
      <View style={styles.sections}>
        <PlaceOverview place={place} isPreview={isPreview} />
      </View>
      {shouldRenderAllSections && (
        <>
          <View style={styles.sections}>
            <PlaceTabs
              place={place}
              communityItems={communityItems}
              isPreview={isPreview}
              onOpenActivity={setSelectedActivityId}
            />
            <GoodToKnow place={place} />
            <View>
              <SectionHeader title="Getting there" iconName="map" />
              <MiniMap place={place} isPreview={isPreview} />
            </View>
          </View>
          <View ref={postsSectionRef} style={styles.sections}>
            {!isPreview && <CommunityPosts place={place} />}
            <ArticleList articles={place.articles} />
          </View>
          <NearbyPlaces origin={place} />
          <ActivitySheet
            place={place}
            posts={communityItems.thingsToDo}
            activityId={selectedActivityId ?? linkedActivityId}
            isPreview={isPreview}
            onClose={closeActivity}
          />
        </>
      )}
    </HeroLayout>
  );
}

const styles = StyleSheet.create({ sections: { gap: 14, paddingHorizontal: SPACING.gutter } });
