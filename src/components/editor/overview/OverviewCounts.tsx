import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CountCard } from './CountCard';

interface OverviewCountsProps {
  publishedCount: number;
  draftCount: number | null;
  reportedPostCount: number | null;
}

export function OverviewCounts({ publishedCount, draftCount, reportedPostCount }: OverviewCountsProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <CountCard
        label="Published places"
        singularLabel="Published place"
        count={publishedCount}
        iconName="earth"
        gradient="parks"
        onPress={() => navigation.navigate('EditorPlaces', { status: 'published' })}
      />
      <CountCard
        label="Draft places"
        singularLabel="Draft place"
        count={draftCount}
        iconName="create"
        gradient="weather"
        onPress={() => navigation.navigate('EditorPlaces', { status: 'draft' })}
      />
      <CountCard
        label="Reports waiting"
        singularLabel="Report waiting"
        count={reportedPostCount}
        iconName="flag"
        gradient="list"
        onPress={() => navigation.navigate('EditorReports')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
