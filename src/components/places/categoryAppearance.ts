import type { Category } from '@fantail/domain';
import { interpolateColor } from 'react-native-reanimated';
import type { Theme } from '../../constants/theme';
import { isIconName, type IconName } from '../common/Icon';
import type { Option } from '../common/OptionSheet';

const DARK_THEME_WHITE_FRACTION = 0.3;

/** An editor can choose an icon that an older build does not have. */
export function getCategoryIconName(category: Pick<Category, 'iconName'> | undefined): IconName {
  return category && isIconName(category.iconName) ? category.iconName : 'location';
}

/** Returns the category's colour, lightened in the dark theme to keep a contrast of 3:1. */
export function getCategoryIconColor({ color }: Pick<Category, 'color'>, { isDark }: Theme): string {
  return isDark
    ? interpolateColor(DARK_THEME_WHITE_FRACTION, [0, 1], [color, '#ffffff'], 'RGB', { gamma: 1 })
    : color;
}

export function createCategoryOption(category: Category, theme: Theme): Option<string> {
  return {
    value: category.id,
    label: category.name,
    iconName: getCategoryIconName(category),
    iconColor: getCategoryIconColor(category, theme),
  };
}
