import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../constants/theme';
import { useErrorAnnouncement } from '../../hooks/common/useErrorAnnouncement';
import { useHaptics } from '../../hooks/common/useHaptics';
import { formatCount } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const RATING_CAPTIONS = [
  'Give it a miss',
  'Only if you’re passing',
  'Worth a stop',
  'Worth the detour',
  'Unmissable',
];

interface RatingFieldProps {
  value: number | null;
  onChange: (rating: number) => void;
  errorMessage?: string;
}

export function RatingField({ value, onChange, errorMessage }: RatingFieldProps) {
  const playHaptic = useHaptics();
  const starCount = value ?? 0;
  useErrorAnnouncement(errorMessage);

  function selectRating(rating: number): void {
    playHaptic('selection');
    onChange(rating);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="item">How was it?</AppText>
      <View role="radiogroup" aria-label="Your rating" style={styles.stars}>
        {RATING_CAPTIONS.map((caption, index) => (
          <Touchable
            key={caption}
            role="radio"
            aria-label={formatCount(index + 1, 'star')}
            aria-checked={index + 1 === value}
            accessibilityHint={caption}
            onPress={() => selectRating(index + 1)}
            style={styles.star}
          >
            <Icon
              name={index < starCount ? 'star' : 'star-outline'}
              size={36}
              color={index < starCount ? 'star' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </View>
      <AppText
        variant="secondary"
        color={errorMessage ? 'error' : 'textSecondary'}
        role={errorMessage ? 'alert' : undefined}
        aria-live="polite"
        isCentered
      >
        {errorMessage ?? RATING_CAPTIONS[starCount - 1] ?? 'Tap a star'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2 },
  stars: { flexDirection: 'row', gap: 3 },
  star: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
