import { View } from 'react-native';
import { RADII, SHADOWS } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Illustration } from './Illustration';

interface IllustrationStackProps {
  illustrationIds: [left: string, center: string, right: string];
}

/** Three overlapping illustrations, as the picture of an empty state. */
export function IllustrationStack({ illustrationIds: [leftId, centerId, rightId] }: IllustrationStackProps) {
  const styles = useStyles();
  const cards = [
    { illustrationId: leftId, style: styles.leftCard },
    { illustrationId: rightId, style: styles.rightCard },
    { illustrationId: centerId, style: null },
  ];
  return (
    <View aria-hidden style={styles.stack}>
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
  stack: { width: 132, height: 204 },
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
