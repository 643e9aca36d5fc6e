import type { Category } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatters';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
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
        <View style={styles.text}>
          <AppText variant="item" maxFontSizeMultiplier={1.5}>
            {category.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {formatCount(placeCount, 'place')}
          </AppText>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 10 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
