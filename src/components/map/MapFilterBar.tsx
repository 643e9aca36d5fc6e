import { useCatalog } from '../../hooks/catalog/useCatalog';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { CategoryChip } from '../places/CategoryChip';

export type MapFilter = { kind: 'all' } | { kind: 'list' } | { kind: 'category'; categoryId: string };

interface MapFilterBarProps {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
}

export function MapFilterBar({ filter, onChange }: MapFilterBarProps) {
  const { categories } = useCatalog();
  return (
    <ChipRow>
      <Chip label="All" isSelected={filter.kind === 'all'} onPress={() => onChange({ kind: 'all' })} />
      <Chip
        label="My List"
        iconName="bookmark"
        isSelected={filter.kind === 'list'}
        onPress={() => onChange({ kind: 'list' })}
      />
      {categories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          isSelected={filter.kind === 'category' && filter.categoryId === category.id}
          onPress={() => onChange({ kind: 'category', categoryId: category.id })}
        />
      ))}
    </ChipRow>
  );
}
