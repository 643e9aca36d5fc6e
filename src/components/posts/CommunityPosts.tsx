import type { Place } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePlacePosts } from '../../hooks/posts/usePlacePosts';
import { SectionHeader } from '../common/SectionHeader';
import { NoPostsCard } from './NoPostsCard';
import { PostCard } from './PostCard';
import { PostFeedPlaceholder } from './PostFeedPlaceholder';

const PREVIEW_POST_COUNT = 3;

/** The section of Place Detail that shows the newest posts. */
export function CommunityPosts({ place: { id: placeId } }: { place: Pick<Place, 'id'> }) {
  const navigation = useNavigation();
  const feed = usePlacePosts(placeId);
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: 'See all posts',
    onPress: () => navigation.navigate('CommunityPosts', { placeId }),
  };
  const hasPosts = feed.posts.length > 0 || feed.hasOlderPosts;

  return (
    <View style={styles.section}>
      <SectionHeader title="Community Posts" iconName="people" action={hasPosts ? seeAllAction : undefined} />
      <View style={styles.posts}>
        {feed.posts.slice(0, PREVIEW_POST_COUNT).map((post) => (
          <PostCard key={post.id} post={post} />
        ))}
        {!hasPosts && (
          <PostFeedPlaceholder feed={feed}>
            <NoPostsCard placeId={placeId} />
          </PostFeedPlaceholder>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 4 }, posts: { gap: SPACING.gap } });
