import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import type { Credit } from './credits';

export function CreditRow({ credit: { source, usage, licence } }: { credit: Credit }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="item">{source}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {usage}
        </AppText>
      </View>
      {licence && (
        <PillButton
          label={licence.title}
          accessibilityLabel={`${licence.title}, ${source}`}
          onPress={() => navigation.navigate('Article', licence)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gap },
  text: { flex: 1, gap: 2 },
});
