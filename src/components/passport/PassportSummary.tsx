import type { Passport } from '@fantail/domain';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Card } from '../common/Card';
import { PassportTotals } from './PassportTotals';
import { RegionMap } from './RegionMap';

const UNVISITED_REGION_COLOR = 'rgba(130, 130, 155, 0.26)';

export function PassportSummary({ passport }: { passport: Passport }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <RegionMap
        visitedRegions={passport.visitedRegions}
        visitedColor={colors.primary}
        unvisitedColor={UNVISITED_REGION_COLOR}
        borderColor={colors.surface}
        style={styles.map}
      />
      <PassportTotals passport={passport} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  map: { flex: 1, aspectRatio: 0.75 },
});
