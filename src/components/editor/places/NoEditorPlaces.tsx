import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Skeleton } from '../../common/Skeleton';

interface NoEditorPlacesProps {
  isPending: boolean;
  hasNoDrafts: boolean;
  onClearFilters: () => void;
}

export function NoEditorPlaces({ isPending, hasNoDrafts, onClearFilters }: NoEditorPlacesProps) {
  if (isPending) return <Skeleton heights={[76, 76, 76]} accessibilityLabel="Loading drafts" />;
  if (hasNoDrafts)
    return (
      <EmptyState
        iconName="create"
        title="No drafts"
        message="Start a new place. Only editors see it until you publish it."
      />
    );

  return (
    <EmptyState
      iconName="search"
      title="No places match"
      message="Check the spelling, or add it as a new place."
    >
      <Button label="Clear filters" variant="tinted" onPress={onClearFilters} />
    </EmptyState>
  );
}
