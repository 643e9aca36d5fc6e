import type { DisplayedPost } from '@fantail/domain';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { FailedPostActions } from './FailedPostActions';
import { HiddenPostNotice } from './HiddenPostNotice';
import { PostBody } from './PostBody';
import { PostMenuButton } from './PostMenuButton';
import { PostPlaceLink } from './PostPlaceLink';

export function PostCard({ post, hasPlaceLink }: { post: DisplayedPost; hasPlaceLink?: boolean }) {
  return (
    <Card>
      <PostBody
        post={post}
        trailing={<PostMenuButton key={post.id} post={post} style={styles.menuButton} />}
      />
      {hasPlaceLink && <PostPlaceLink placeId={post.placeId} />}
      {post.status === 'hidden' && <HiddenPostNotice post={post} />}
      <FailedPostActions post={post} />
    </Card>
  );
}

const styles = StyleSheet.create({ menuButton: { marginRight: -10, marginVertical: -2 } });
