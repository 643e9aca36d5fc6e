import type { Post } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { joinDetails } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { formatPostAge, POST_KIND_LABELS } from './postAppearance';
import { StarRating } from './StarRating';

/** The line under an author's name: the kind or the stars, and the age. */
export function PostDetails({ post: { kind, rating, createdAt, editedAt } }: { post: Post }) {
  const ageText = joinDetails(formatPostAge(createdAt, useCurrentTime()), editedAt && 'edited');
  return (
    <View style={styles.row}>
      {rating !== null && <StarRating rating={rating} />}
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.text}>
        {`${rating === null ? POST_KIND_LABELS[kind] : ''} · ${ageText}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexShrink: 1 },
});
