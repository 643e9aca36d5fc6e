import type { DisplayedPost } from '@fantail/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostAuthor } from '../../hooks/posts/usePostAuthor';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { PostAvatar } from './PostAvatar';
import { PostDetails } from './PostDetails';

export interface PostHeaderProps {
  post: DisplayedPost;
  trailing?: ReactNode;
}

export function PostHeader({ post, trailing }: PostHeaderProps) {
  const author = usePostAuthor(post);
  return (
    <View style={styles.header}>
      <PostAvatar post={post} />
      <View style={styles.summary}>
        <View style={styles.author}>
          <AppText variant="item" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {author.label}
          </AppText>
          <PostDetails post={post} />
        </View>
        {post.queueEntry?.rejectionMessage === null && (
          <Pill tone="warning" iconName="cloud-upload" label="Sending…" style={styles.pill} />
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 4,
    marginLeft: 12,
  },
  author: { maxWidth: '100%' },
  pill: { alignSelf: 'center' },
});
