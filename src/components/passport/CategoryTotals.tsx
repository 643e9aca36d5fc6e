import type { CategoryTotal } from '@fantail/domain';
import { View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { getCategoryIconColor, getCategoryIconName } from '../places/categoryAppearance';

export function CategoryTotals({ totals }: { totals: CategoryTotal[] }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Card style={styles.card}>
      {totals.map(({ category, doneCount, totalCount }) => {
        const color = getCategoryIconColor(category, theme);
        const countLabel = `${doneCount} of ${totalCount}`;
        return (
          <View
            key={category.id}
            accessible
            aria-label={`${category.name}: ${countLabel}`}
            style={styles.row}
          >
            <Icon name={getCategoryIconName(category)} size={22} customColor={color} />
            <View style={styles.details}>
              <View style={styles.row}>
                <AppText variant="label" style={styles.name}>
                  {category.name}
                </AppText>
                <AppText variant="secondary" color="textSecondary">
                  {countLabel}
                </AppText>
              </View>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { width: `${(doneCount / totalCount) * 100}%`, backgroundColor: color },
                  ]}
                />
              </View>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 16, paddingBottom: 18 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  details: { flex: 1, gap: 6 },
  name: { flex: 1 },
  track: { borderRadius: RADII.pill, backgroundColor: colors.inputBackground },
  bar: { height: 6, borderRadius: RADII.pill },
}));
