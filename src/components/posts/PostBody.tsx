import { StyleSheet, View } from 'react-native';
import { ExpandableText } from '../common/ExpandableText';
import { PostHeader, type PostHeaderProps } from './PostHeader';
import { PostPhotoGrid } from './PostPhotoGrid';

const MAX_COLLAPSED_LENGTH = 240;

/** A post's author, text and photos, without a card or actions. */
export function PostBody({ post, trailing }: PostHeaderProps) {
  return (
    <View style={styles.body}>
      <PostHeader post={post} trailing={trailing} />
      {post.text !== '' && (
        <ExpandableText key={post.id} text={post.text} maxCollapsedLength={MAX_COLLAPSED_LENGTH} />
      )}
      {post.photoKeys.length > 0 && <PostPhotoGrid post={post} />}
    </View>
  );
}

const styles = StyleSheet.create({ body: { gap: 8 } });
