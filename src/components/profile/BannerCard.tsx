import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { Card } from '../common/Card';
import { Illustration } from '../places/Illustration';

interface BannerCardProps extends PropsWithChildren {
  illustrationId: string;
  /** Overlaps the lower edge of the illustration. */
  badge: ReactNode;
  action?: ReactNode;
}

export function BannerCard({ illustrationId, badge, action, children }: BannerCardProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.banner}>
        <View style={styles.illustration}>
          <Illustration illustrationId={illustrationId} />
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.badgeRow}>
          {badge}
          {action}
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, borderRadius: RADII.photo },
  banner: {
    aspectRatio: 7 / 3,
    borderTopLeftRadius: RADII.photo,
    borderTopRightRadius: RADII.photo,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  // Taller than the banner, which moves the crop up to an illustration's skyline.
  illustration: { aspectRatio: 3 / 2 },
  body: { gap: 2, marginTop: -40, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  badgeRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginBottom: 6,
  },
}));
