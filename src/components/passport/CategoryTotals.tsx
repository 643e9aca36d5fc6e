import type { CategoryTotal } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { ROW_LAYOUT } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { getCategoryIconColor, getCategoryIconName } from '../places/categoryAppearance';

export function CategoryTotals({ totals }: { totals: CategoryTotal[] }) {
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
              <ProgressBar doneCount={doneCount} totalCount={totalCount} fillColor={color} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, paddingBottom: 18 },
  row: ROW_LAYOUT,
  details: { flex: 1, gap: 6 },
  name: { flex: 1 },
});
