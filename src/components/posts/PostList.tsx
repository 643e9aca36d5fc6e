import type { PostFilter } from '@fantail/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { usePostFeed } from '../../hooks/posts/usePostFeed';
import { fetchOlderPosts } from '../../services/posts/postFeeds';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { PostCard } from './PostCard';
import { PostFeedPlaceholder } from './PostFeedPlaceholder';
import { RetryNotice } from '../common/RetryNotice';

interface PostListProps {
  filter: PostFilter;
  emptyState: ReactNode;
}

/** Every post that matches `filter`, newest first. The next page loads when the end of the list nears. */
export function PostList({ filter, emptyState }: PostListProps) {
  const services = useServices();
  const { colors } = useTheme();
  const feed = usePostFeed(filter);
  const olderPageMutation = useMutation({ mutationFn: () => fetchOlderPosts(services, filter) });
  // An automatic refresh must not show the spinner, which shifts the list on iOS.
  const [isManualRefresh, setIsManualRefresh] = useState(false);

  async function refreshPosts(): Promise<void> {
    setIsManualRefresh(true);
    await feed.refreshPosts();
    setIsManualRefresh(false);
  }

  function loadOlderPosts(): void {
    if (feed.hasOlderPosts && !olderPageMutation.isPending) olderPageMutation.mutate();
  }

  if (feed.posts.length === 0 && !feed.hasOlderPosts) {
    return (
      <ScrollContent>
        <PostFeedPlaceholder feed={feed}>{emptyState}</PostFeedPlaceholder>
      </ScrollContent>
    );
  }

  const header = (
    <View style={styles.header}>
      <Notice
        tone="neutral"
        iconName="cloud-offline"
        message="Can’t check for new posts. These are saved on your phone."
      />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {olderPageMutation.isError ? (
        <RetryNotice title="Couldn’t load older posts" onRetry={loadOlderPosts} />
      ) : (
        <Button
          label="Older posts"
          variant="tinted"
          isLoading={olderPageMutation.isPending}
          onPress={loadOlderPosts}
        />
      )}
    </View>
  );

  return (
    <CardList
      data={feed.posts}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} hasPlaceLink={filter.placeId === undefined} />}
      onEndReached={olderPageMutation.isError ? undefined : loadOlderPosts}
      refreshControl={
        <RefreshControl
          refreshing={isManualRefresh}
          onRefresh={refreshPosts}
          tintColor={colors.primary}
          colors={[colors.primaryButton]}
        />
      }
      ListHeaderComponent={feed.hasFailed ? header : null}
      ListFooterComponent={feed.hasOlderPosts ? footer : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.gap },
  footer: { marginTop: SPACING.gap },
});
