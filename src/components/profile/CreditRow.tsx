import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import type { Credit } from './credits';

/** With less width than this, the licence moves below the text. */
const MIN_TEXT_WIDTH = 150;

export function CreditRow({ credit: { source, usage, license } }: { credit: Credit }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="item">{source}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {usage}
        </AppText>
      </View>
      {license && (
        <PillButton
          label={license.title}
          accessibilityLabel={`${license.title}, ${source}`}
          onPress={() => navigation.navigate('Article', license)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
