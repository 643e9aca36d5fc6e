import type { Category } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../../../constants/theme';
import { Icon } from '../../common/Icon';
import { getCategoryIconName } from '../../places/categoryAppearance';

export function CategoryTile({ category }: { category: Pick<Category, 'color' | 'iconName'> }) {
  return (
    <View style={[styles.tile, { backgroundColor: category.color }]}>
      <Icon name={getCategoryIconName(category)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
