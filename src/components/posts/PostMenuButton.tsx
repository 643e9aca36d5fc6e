import type { DisplayedPost } from '@fantail/domain';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useUid } from '../../hooks/common/useSession';
import { IconButton } from '../common/IconButton';
import { PostMenuSheet } from './PostMenuSheet';

/** Opens Edit and Delete for the user's own post, and Report and Block for any other. */
export function PostMenuButton({ post, style }: { post: DisplayedPost; style?: StyleProp<ViewStyle> }) {
  const isOwnPost = post.userId === useUid();
  // A list has many of these buttons, so the sheet mounts on first use.
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closed'>('unmounted');
  return (
    <>
      <IconButton
        iconName="ellipsis-horizontal"
        accessibilityLabel={
          isOwnPost ? 'Options for your post' : `Options for the post by ${post.authorName}`
        }
        variant="plain"
        color="textSecondary"
        onPress={() => setSheetState('open')}
        style={style}
      />
      {sheetState !== 'unmounted' && (
        <PostMenuSheet post={post} isOpen={sheetState === 'open'} onClose={() => setSheetState('closed')} />
      )}
    </>
  );
}
