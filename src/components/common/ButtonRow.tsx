import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_LAYOUT } from '../../constants/theme';

/** Places its children side by side at equal widths. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: ROW_LAYOUT,
  cell: { flex: 1 },
});
