import type { Category } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_LAYOUT } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatters';
import { Card } from '../../common/Card';
import { RowText } from '../../common/RowText';
import { Touchable } from '../../common/Touchable';
import { CategoryTile } from './CategoryTile';

interface EditorCategoryRowProps extends PropsWithChildren {
  category: Category;
  placeCount: number;
}

export function EditorCategoryRow({ category, placeCount, children }: EditorCategoryRowProps) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Edit ${category.name}`}
        onPress={() => navigation.navigate('EditorCategory', { category })}
        style={styles.content}
      >
        <CategoryTile category={category} />
        <RowText
          title={category.name}
          subtitle={formatCount(placeCount, 'place')}
          maxFontSizeMultiplier={1.5}
        />
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 10 },
  content: { ...ROW_LAYOUT, flex: 1 },
});
