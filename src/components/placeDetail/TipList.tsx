import type { DisplayedPost, Place } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { ExpandableText } from '../common/ExpandableText';
import { IconTile } from '../common/IconTile';
import { PostAvatar } from '../posts/PostAvatar';
import { PostByline } from '../posts/PostByline';
import { PostMenuButton } from '../posts/PostMenuButton';
import { MixedRowGroup } from './MixedRowGroup';

const MAX_COLLAPSED_TIP_LENGTH = 160;
const ICON_SIZE = 36;

interface TipListProps {
  place: Place;
  posts: DisplayedPost[];
  isPreview: boolean;
}

export function TipList({ place, posts, isPreview }: TipListProps) {
  const guideRows = place.tips.map((tip) => (
    <View key={tip.id} style={styles.row}>
      <IconTile iconName="bulb" tone="warning" size={ICON_SIZE} />
      <AppText style={styles.text}>{tip.text}</AppText>
    </View>
  ));

  const communityRows = posts.map((post) => (
    <View key={post.id} style={styles.row}>
      <PostAvatar post={post} size={ICON_SIZE} />
      <View style={styles.text}>
        <ExpandableText text={post.text} maxCollapsedLength={MAX_COLLAPSED_TIP_LENGTH} />
        <View style={styles.footer}>
          <View style={styles.byline}>
            <PostByline post={post} />
          </View>
          <PostMenuButton post={post} />
        </View>
      </View>
    </View>
  ));

  return (
    <MixedRowGroup
      placeId={place.id}
      kind="tip"
      guideRows={guideRows}
      communityRows={communityRows}
      isPreview={isPreview}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap },
  text: { flex: 1, alignSelf: 'center' },
  byline: { flex: 1, paddingVertical: 10 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -6,
    marginRight: -8,
    marginBottom: -SPACING.gap,
  },
});
