import type { DisplayedPost } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { usePostPhotos } from '../../hooks/posts/usePostPhotos';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PostPhoto } from './PostPhoto';

const ASPECT_RATIOS_BY_ROW_LENGTH: Record<number, number> = { 1: 16 / 9, 2: 3 / 2, 3: 1 };

/** Up to three photos share a row. Four or five have two on the first row. */
function splitIntoRows(keys: string[]): string[][] {
  return keys.length <= 3 ? [keys] : [keys.slice(0, 2), keys.slice(2)];
}

export function PostPhotoGrid({ post }: { post: DisplayedPost }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const getPhotos = usePostPhotos();
  const { photoKeys } = post;

  return (
    <View style={styles.grid}>
      {splitIntoRows(photoKeys).map((rowKeys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowKeys.map((key) => (
            <Touchable
              key={key}
              aria-label={`View post photo ${photoKeys.indexOf(key) + 1} of ${photoKeys.length}`}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  photos: getPhotos(post),
                  initialIndex: photoKeys.indexOf(key),
                })
              }
              style={[styles.tile, { aspectRatio: ASPECT_RATIOS_BY_ROW_LENGTH[rowKeys.length] }]}
            >
              <Icon name="image-outline" size={24} color="primaryText" />
              <PostPhoto post={post} photoKey={key} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
}));
