import { StyleSheet, View } from 'react-native';
import { ROW_LAYOUT, type Tone } from '../../constants/theme';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { RowText } from '../common/RowText';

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
      <RowText title={value} subtitle={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 10 },
});
