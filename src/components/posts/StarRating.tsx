import { MAX_RATING } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../common/Icon';

export function StarRating({ rating }: { rating: number }) {
  return (
    <View accessible role="img" aria-label={`${rating} out of ${MAX_RATING} stars`} style={styles.stars}>
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon key={index} name={index < rating ? 'star' : 'star-outline'} size={13} color="star" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
