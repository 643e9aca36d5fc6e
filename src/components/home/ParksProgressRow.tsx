import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RADII, ROW_LAYOUT, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useListItems, useParkProgress } from '../../hooks/list/useListItems';
import { formatShortParkName } from '../../utils/formatters';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';
import { Touchable } from '../common/Touchable';

export function ParksProgressRow() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { nationalParks, placesById } = useCatalog();
  const { doneCount, totalCount } = useParkProgress();
  const nextPark = useListItems().todoItems.find((item) => placesById.get(item.id)?.isNationalPark);

  const title = `${doneCount} of ${totalCount} national parks`;
  const prompt = doneCount === totalCount ? 'Ka rawe! You’ve seen them all' : 'Collect a stamp at each';
  const subtitle = nextPark ? `Next on your list: ${formatShortParkName(nextPark.title)}` : prompt;

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate('Search', { categoryId: nationalParks[0]?.categoryId })}
      style={styles.container}
    >
      <GradientCard gradient="parks" style={styles.card}>
        <View style={styles.tile}>
          <Icon name="leaf" size={22} color="onAccent" />
        </View>
        <RowText
          title={title}
          subtitle={subtitle}
          titleColor="onAccent"
          subtitleColor="onAccent"
          maxFontSizeMultiplier={1.5}
        />
        <Icon name="arrow-forward" color="onAccent" />
      </GradientCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginHorizontal: SPACING.gutter },
  card: ROW_LAYOUT,
  tile: { padding: 11, borderRadius: RADII.tile, backgroundColor: colors.highlight },
}));
