import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useListItems, useParkProgress } from '../../hooks/list/useListItems';
import { useOwnPostCount } from '../../hooks/posts/useOwnPostCount';
import { StatisticCard } from './StatisticCard';

export function ProfileStatistics() {
  const navigation = useNavigation();
  const { items, todoItems, doneItems, hasServerCopy } = useListItems();
  const parks = useParkProgress();
  const postCount = useOwnPostCount();
  const isListKnown = hasServerCopy || items.length > 0;
  const openList = () => navigation.navigate('Tabs', { screen: 'MyList' });

  return (
    <View style={styles.grid}>
      <StatisticCard
        label="Checked off"
        value={isListKnown ? doneItems.length : null}
        iconName="checkmark-circle"
        gradient="list"
        onPress={openList}
      />
      <StatisticCard
        label="Park stamps"
        value={isListKnown ? `${parks.doneCount} of ${parks.totalCount}` : null}
        iconName="leaf"
        gradient="parks"
        onPress={() => navigation.navigate('Passport')}
      />
      <StatisticCard
        label="Still to do"
        value={isListKnown ? todoItems.length : null}
        iconName="flag"
        gradient="weather"
        onPress={openList}
      />
      <StatisticCard
        label="Posts shared"
        value={postCount}
        iconName="chatbubbles"
        gradient="car"
        onPress={() => navigation.navigate('MyPosts')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap } });
