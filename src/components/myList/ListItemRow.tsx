import { formatNewZealandDate, isItemInCatalog, type Catalog, type ListItem } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useCheckOff } from '../../hooks/list/useCheckOff';
import { useListActions } from '../../hooks/list/useListActions';
import { useListItem } from '../../hooks/list/useListItems';
import { joinDetails } from '../../utils/formatters';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { formatCategoryAndRegion } from '../places/categoryAppearance';
import { PlaceRow } from '../places/PlaceRow';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ListItemRowProps {
  itemId: string;
  isDragging: boolean;
  onDragStart: () => void;
  onMove: (itemId: string, indexOffset: number) => void;
}

function describeItem(item: ListItem, catalog: Catalog): string {
  const place = catalog.placesById.get(item.placeId);
  const visitDate = item.doneAt && formatNewZealandDate(item.doneAt);
  if (!place || !isItemInCatalog(item, catalog)) return joinDetails('No longer in the guide', visitDate);
  if (item.activityId !== null) return joinDetails(visitDate, place.name);
  return visitDate ?? formatCategoryAndRegion(place, catalog.categoriesById.get(place.categoryId));
}

export const ListItemRow = memo(function ListItemRow({
  itemId,
  isDragging,
  onDragStart,
  onMove,
}: ListItemRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const item = useListItem(itemId);
  const checkOffTarget = useCheckOff();
  const { uncheckItem } = useListActions();
  if (!item) return null;

  const isDone = item.state === 'done';
  const title = catalog.placesById.get(item.id)?.name ?? item.title;
  return (
    <PlaceRow
      place={catalog.placesById.get(item.placeId)}
      title={title}
      details={[describeItem(item, catalog), item.note]}
      accessibilityActions={isDone ? undefined : MOVE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(itemId, nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPress={() => navigation.navigate('ListItem', { itemId })}
      onLongPress={isDone ? undefined : onDragStart}
      style={[styles.row, isDragging && styles.draggedRow]}
      trailing={
        <>
          <Touchable
            role="checkbox"
            aria-label={title}
            aria-checked={isDone}
            onPress={() => (isDone ? uncheckItem(item) : checkOffTarget(item))}
            style={styles.control}
          >
            <Icon
              name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              color={isDone ? 'success' : 'textSecondary'}
            />
          </Touchable>
          {!isDone && (
            <Pressable aria-hidden testID="dragHandle" onPressIn={onDragStart} style={styles.control}>
              <Icon name="reorder-two-outline" size={22} color="textSecondary" />
            </Pressable>
          )}
        </>
      }
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.gap },
  // The outline marks the row in the dark theme, where a shadow is invisible.
  draggedRow: { boxShadow: `0 0 0 1px ${colors.primary}, ${SHADOWS.floating}`, transform: [{ scale: 1.02 }] },
  control: { width: SIZES.touchTarget, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
}));
