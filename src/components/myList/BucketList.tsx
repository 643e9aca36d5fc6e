import type { ListItem } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { SPACING } from '../../constants/theme';
import { useHaptics } from '../../hooks/common/useHaptics';
import { useTodoOrder } from '../../hooks/list/useTodoOrder';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { ListItemRow } from './ListItemRow';
import { ListProgress } from './ListProgress';

const DONE_HEADER_KEY = 'doneHeader';

interface BucketListProps {
  todoItems: ListItem[];
  doneItems: ListItem[];
}

function getRowKey(rowKey: string): string {
  return rowKey;
}

/** To Do and Done share one virtualized list. Only To Do rows can be dragged. */
export function BucketList({ todoItems, doneItems }: BucketListProps) {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const { todoIds, reorderItems, moveItem } = useTodoOrder(todoItems);

  const renderRow = useCallback(
    ({ item: rowKey, drag, isActive }: RenderItemParams<string>) =>
      rowKey === DONE_HEADER_KEY ? (
        <SectionHeader
          title="Done"
          iconName="checkmark-done"
          action={{ label: 'Passport', onPress: () => navigation.navigate('Passport') }}
          style={styles.section}
        />
      ) : (
        <ListItemRow itemId={rowKey} isDragging={isActive} onDragStart={drag} onMove={moveItem} />
      ),
    [navigation, moveItem],
  );

  return (
    <DraggableFlatList
      testID="bucketList"
      data={[...todoIds, DONE_HEADER_KEY, ...doneItems.map((item) => item.id)]}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onDragBegin={() => playHaptic('selection')}
      onDragEnd={({ data }) => reorderItems(data.filter((rowKey) => todoIds.includes(rowKey)))}
      activationDistance={5}
      windowSize={5}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.section}>
          <ListProgress items={[...todoItems, ...doneItems]} />
          <SectionHeader
            title="To Do"
            iconName="flag"
            action={
              todoItems.length > 0
                ? { label: 'Plan route', onPress: () => navigation.navigate('RoutePlan') }
                : { label: 'Find more', onPress: () => navigation.navigate('Search') }
            }
          />
          {todoItems.length === 0 && (
            <Notice tone="success" iconName="trophy" message="Ka pai! You’ve done everything on your list." />
          )}
        </View>
      }
      ListFooterComponent={
        doneItems.length === 0 ? (
          <View style={styles.section}>
            <Notice
              tone="neutral"
              iconName="ellipse-outline"
              message="Tap the circle beside a place once you’ve been."
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingVertical: SPACING.gutter },
  section: { gap: 6, marginBottom: 4, paddingHorizontal: SPACING.gutter },
});
