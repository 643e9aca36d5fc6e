import { isShortWalk } from '@fantail/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../components/common/Screen';
import { StatusBarCover } from '../components/common/StatusBarCover';
import { ActivityCollection } from '../components/home/ActivityCollection';
import { BestThisMonth } from '../components/home/BestThisMonth';
import { CategoryRow } from '../components/home/CategoryRow';
import { FeaturedPlaces } from '../components/home/FeaturedPlaces';
import { HOME_HERO_HEIGHT, HomeHero } from '../components/home/HomeHero';
import { NearYou } from '../components/home/NearYou';
import { ParksProgressRow } from '../components/home/ParksProgressRow';
import { RegionCarousel } from '../components/home/RegionCarousel';
import { RecentPosts } from '../components/posts/RecentPosts';
import { SPACING } from '../constants/theme';

export function HomeScreen() {
  const scrollViewRef = useRef<ScrollView>(null);
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  // The first render has only the first screenful. React renders the remaining sections after it is displayed.
  const shouldRenderAllSections = useDeferredValue(true, false);
  useScrollToTop(scrollViewRef);

  return (
    <Screen hasLightStatusBar={isHeroVisible}>
      <ScrollView
        ref={scrollViewRef}
        onScroll={(event) => setIsHeroVisible(event.nativeEvent.contentOffset.y < HOME_HERO_HEIGHT / 2)}
        scrollEventThrottle={64}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <HomeHero />
        <CategoryRow />
        <FeaturedPlaces />
        <ParksProgressRow />
        {shouldRenderAllSections && (
          <>
            <NearYou />
            <BestThisMonth />
            <ActivityCollection title="Short walks" activityType="walk" isIncluded={isShortWalk} />
            <RecentPosts />
            <ActivityCollection title="Meet the wildlife" activityType="wildlife" />
            <RegionCarousel />
          </>
        )}
      </ScrollView>
      {!isHeroVisible && <StatusBarCover />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gap, paddingBottom: SPACING.section } });
