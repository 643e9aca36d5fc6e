import { useWindowDimensions, View } from 'react-native';
import { RADII, SHADOWS } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Illustration } from './Illustration';

const STACK_HEIGHT = 204;
/** In a shorter window the stack is scaled down, so that the empty state's button stays visible. */
const FULL_SIZE_WINDOW_HEIGHT = 700;
const COMPACT_SCALE = 0.62;

interface IllustrationStackProps {
  illustrationIds: [left: string, center: string, right: string];
}

/** Three overlapping illustrations, as the picture of an empty state. */
export function IllustrationStack({ illustrationIds: [leftId, centerId, rightId] }: IllustrationStackProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_SIZE_WINDOW_HEIGHT;
  const cards = [
    { illustrationId: leftId, style: styles.leftCard },
    { illustrationId: rightId, style: styles.rightCard },
    { illustrationId: centerId, style: null },
  ];
  return (
    <View aria-hidden style={[styles.stack, isCompact && styles.compactStack]}>
      {cards.map(({ illustrationId, style }) => (
        <View key={illustrationId} style={[styles.card, style]}>
          <View style={styles.picture}>
            <Illustration illustrationId={illustrationId} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { width: 132, height: STACK_HEIGHT },
  compactStack: {
    marginVertical: (STACK_HEIGHT * (COMPACT_SCALE - 1)) / 2,
    transform: [{ scale: COMPACT_SCALE }],
  },
  card: {
    position: 'absolute',
    width: 132,
    height: 168,
    padding: 4,
    borderRadius: RADII.gradient,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  leftCard: { transform: [{ translateX: -76 }, { translateY: 22 }, { rotate: '-11deg' }] },
  rightCard: { transform: [{ translateX: 76 }, { translateY: 22 }, { rotate: '11deg' }] },
  picture: { flex: 1, borderRadius: 16, overflow: 'hidden' },
}));
