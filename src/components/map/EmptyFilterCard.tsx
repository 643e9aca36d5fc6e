import { StyleSheet } from 'react-native';
import { RADII, SHADOWS } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PillButton } from '../common/PillButton';
import type { MapFilter } from './MapFilterBar';

export function EmptyFilterCard({ filter, onClear }: { filter: MapFilter; onClear: () => void }) {
  const isListFilter = filter.kind === 'list';
  return (
    <Card aria-live="polite" style={styles.card}>
      <AppText variant="item" maxFontSizeMultiplier={1.3}>
        {isListFilter ? 'Nothing on your list yet' : 'No places here yet'}
      </AppText>
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {isListFilter ? 'Places you add to My List show up here.' : 'Try another category.'}
      </AppText>
      <PillButton label="Show all places" onPress={onClear} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: 18,
    paddingBottom: 6,
    borderRadius: RADII.photo,
    boxShadow: SHADOWS.floating,
  },
});
