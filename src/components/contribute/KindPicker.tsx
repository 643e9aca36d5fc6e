import type { PostKind } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../common/Icon';
import { RadioCard } from '../common/RadioCard';

const KIND_OPTIONS: { kind: PostKind; label: string; iconName: IconName }[] = [
  { kind: 'tip', label: 'Tip', iconName: 'bulb' },
  { kind: 'thing_to_do', label: 'Thing to do', iconName: 'walk' },
  { kind: 'photo', label: 'Photo', iconName: 'camera' },
  { kind: 'recommendation', label: 'Recommend', iconName: 'star' },
];

export function KindPicker({ value, onChange }: { value: PostKind; onChange: (kind: PostKind) => void }) {
  return (
    <View role="radiogroup" aria-label="Kind of post" style={styles.grid}>
      {KIND_OPTIONS.map(({ kind, ...option }) => (
        <RadioCard
          key={kind}
          {...option}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { minWidth: '48%', flexGrow: 1 },
});
