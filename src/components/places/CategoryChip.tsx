import type { Category } from '@fantail/domain';
import { useTheme } from '../../contexts/ThemeContext';
import { Chip } from '../common/Chip';
import { getCategoryIconColor, getCategoryIconName } from './categoryAppearance';

interface CategoryChipProps {
  category: Category;
  isSelected?: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps) {
  const iconColor = getCategoryIconColor(category, useTheme());
  return (
    <Chip
      label={category.name}
      iconName={getCategoryIconName(category)}
      iconColor={iconColor}
      {...chipProps}
    />
  );
}
