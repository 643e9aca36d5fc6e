import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

interface FactRowProps {
  label: string;
  value: string;
  iconName: IconName;
  tone: Tone;
}

export function FactRow({ label, value, iconName, tone }: FactRowProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <IconTile iconName={iconName} tone={tone} size={40} />
      <View style={styles.text}>
        <AppText variant="item">{value}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 10 },
  text: { flex: 1 },
});
