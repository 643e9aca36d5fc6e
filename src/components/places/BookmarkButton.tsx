import { getListItemId, type ListTarget } from '@fantail/domain';
import { useListActions } from '../../hooks/list/useListActions';
import { useListItem } from '../../hooks/list/useListItems';
import { IconButton } from '../common/IconButton';
import { DoneBadge } from './DoneBadge';

interface BookmarkButtonProps {
  target: ListTarget;
  variant: 'overlay' | 'plain';
}

/** Adds `target` to the list or removes it. A checked-off target shows a badge instead. */
export function BookmarkButton({ target, variant }: BookmarkButtonProps) {
  const item = useListItem(getListItemId(target));
  const { addToList, removeFromList } = useListActions();
  if (item?.state === 'done') return <DoneBadge title={target.title} />;

  return (
    <IconButton
      iconName={item ? 'bookmark' : 'bookmark-outline'}
      accessibilityLabel={item ? `Remove ${target.title} from My List` : `Add ${target.title} to My List`}
      variant={variant}
      size={variant === 'overlay' ? 34 : 40}
      onPress={() => (item ? removeFromList(item) : addToList([target]))}
    />
  );
}
