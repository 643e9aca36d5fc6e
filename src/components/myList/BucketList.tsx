import type { ListItem } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { SPACING } from '../../constants/theme';
import { useHaptics } from '../../hooks/common/useHaptics';
import { useTodoOrder } from '../../hooks/list/useTodoOrder';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { ListItemRow } from './ListItemRow';
import { ListProgress } from './ListProgress';

const DONE_HEADER_PREFIX = 'doneHeader:';
/** The drag gesture cancels a scroll if it activates first. A scroll starts at 8 points on Android and 10 on iOS. */
const IDLE_ACTIVATION_DISTANCE = 20;
/** A lifted row follows the first movement. */
const DRAG_ACTIVATION_DISTANCE = 1;

interface BucketListProps {
  todoItems: ListItem[];
  doneItems: ListItem[];
}

/** To Do and Done share one virtualized list. Only To Do rows can be dragged. */
export function BucketList({ todoItems, doneItems }: BucketListProps) {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const { todoIds, reorderItems, moveItem } = useTodoOrder(todoItems);
  // After a drop, each row keeps its translation until its layout changes. A drop among the Done rows changes
  // the layout of none of them, so this count is part of every key and remounts the rows.
  const [invalidDropCount, setInvalidDropCount] = useState(0);
  const rowKeys = [...todoIds, DONE_HEADER_PREFIX + invalidDropCount, ...doneItems.map((item) => item.id)];
  const [dragStartOrder, setDragStartOrder] = useState<string | null>(null);
  // When `data` changes, DraggableFlatList cancels the drag without calling `onDragEnd`.
  if (dragStartOrder !== null && dragStartOrder !== rowKeys.join()) setDragStartOrder(null);

  function handleDragBegin(): void {
    setDragStartOrder(rowKeys.join());
    playHaptic('selection');
  }

  function handleDragEnd({ data, to: dropIndex }: DragEndParams<string>): void {
    setDragStartOrder(null);
    if (dropIndex >= todoIds.length) setInvalidDropCount((count) => count + 1);
    reorderItems(data.filter((rowKey) => todoIds.includes(rowKey)));
  }

  const renderRow = useCallback(
    ({ item: rowKey, drag, isActive }: RenderItemParams<string>) =>
      rowKey.startsWith(DONE_HEADER_PREFIX) ? (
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
      data={rowKeys}
      keyExtractor={(rowKey) => `${invalidDropCount}:${rowKey}`}
      renderItem={renderRow}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
      activationDistance={dragStartOrder === null ? IDLE_ACTIVATION_DISTANCE : DRAG_ACTIVATION_DISTANCE}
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
