import type { Category, Place } from '@fantail/domain';
import { interpolateColor } from 'react-native-reanimated';
import type { Theme } from '../../constants/theme';
import { joinDetails } from '../../utils/formatters';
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

/** Formats as "Bay · Southland". The category is omitted after a name that ends in "National Park". */
export function formatCategoryAndRegion(place: Place, category: Category | undefined): string {
  return joinDetails(!place.name.endsWith('National Park') && category?.singularName, place.region);
}

export function createCategoryOption(category: Category, theme: Theme): Option<string> {
  return {
    value: category.id,
    label: category.name,
    iconName: getCategoryIconName(category),
    iconColor: getCategoryIconColor(category, theme),
  };
}
