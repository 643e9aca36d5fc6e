import type { DisplayedPost, Place } from '@fantail/domain';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useOpenPlace } from '../../hooks/catalog/useOpenPlace';
import { usePostAuthor } from '../../hooks/posts/usePostAuthor';
import { formatCount } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { PlacePicture } from '../places/PlacePicture';
import { PostHeader } from './PostHeader';
import { PostPhoto } from './PostPhoto';

export function RecentPostCard({ post, place }: { post: DisplayedPost; place: Place }) {
  const styles = useStyles();
  const openPlace = useOpenPlace();
  const author = usePostAuthor(post);
  const [photoKey] = post.photoKeys;
  const summary = post.text || `Shared ${formatCount(post.photoKeys.length, 'photo')}`;
  return (
    <Touchable
      role="link"
      aria-label={`${author.label} at ${place.name}: ${summary}`}
      onPress={() => openPlace(place.id)}
      style={styles.card}
    >
      <PlacePicture place={place} style={styles.picture}>
        {photoKey !== undefined && <PostPhoto post={post} photoKey={photoKey} />}
        <Pill tone="overlay" iconName="location" label={place.name} />
      </PlacePicture>
      <View style={styles.body}>
        <PostHeader post={post} />
        <AppText numberOfLines={2}>{summary}</AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    borderRadius: RADII.photo,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  picture: { height: 128, justifyContent: 'flex-end', padding: 12 },
  body: { gap: 8, padding: 14 },
}));
