import type { Category, Place } from '@fantail/domain';
import { MARKER_COLORS } from '../../constants/mapTheme';
import { joinDetails } from '../../utils/formatters';
import { getCategoryIconName } from '../places/categoryAppearance';
import type { MapPin } from './mapTypes';

export function createPlacePin(
  { id, name, lat, lng }: Pick<Place, 'id' | 'name' | 'lat' | 'lng'>,
  category: Category | undefined,
  isCheckedOff = false,
): MapPin {
  return {
    id,
    lat,
    lng,
    label: name,
    description: joinDetails(category?.singularName, isCheckedOff && 'Checked off'),
    color: category?.color ?? MARKER_COLORS.accent,
    iconName: getCategoryIconName(category),
    isDimmed: isCheckedOff,
  };
}
