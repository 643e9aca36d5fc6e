import { useNavigation } from '@react-navigation/native';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { ChipRow } from '../common/ChipRow';
import { CategoryChip } from '../places/CategoryChip';

export function CategoryRow() {
  const navigation = useNavigation();
  return (
    <ChipRow>
      {useCatalog().categories.map((category) => (
        <CategoryChip
          key={category.id}
          category={category}
          onPress={() => navigation.navigate('Search', { categoryId: category.id })}
        />
      ))}
    </ChipRow>
  );
}
