import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { PostHeader, type PostHeaderProps } from './PostHeader';
import { PostPhotoGrid } from './PostPhotoGrid';

/** A post's author, text and photos, without a card or actions. */
export function PostBody({ post, trailing }: PostHeaderProps) {
  return (
    <View style={styles.body}>
      <PostHeader post={post} trailing={trailing} />
      {post.text !== '' && <AppText selectable>{post.text}</AppText>}
      {post.photoKeys.length > 0 && <PostPhotoGrid post={post} />}
    </View>
  );
}

const styles = StyleSheet.create({ body: { gap: 8 } });
