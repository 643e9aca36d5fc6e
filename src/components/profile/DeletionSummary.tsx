import { StyleSheet, View } from 'react-native';
import { ROW_LAYOUT } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';

const DELETED_ITEMS: { iconName: IconName; description: string }[] = [
  { iconName: 'person', description: 'Your sign-in, name and profile photo' },
  { iconName: 'checkbox', description: 'Your list, notes and park stamps' },
  { iconName: 'images', description: 'Your posts, photos and reports' },
  { iconName: 'paper-plane', description: 'Your trips and their share links' },
  { iconName: 'phone-portrait', description: 'This phone’s copy, with any unsent changes' },
];

export function DeletionSummary() {
  return (
    <Card>
      <AppText role="heading" variant="section">
        What gets deleted
      </AppText>
      {DELETED_ITEMS.map(({ iconName, description }) => (
        <View key={iconName} style={styles.row}>
          <IconTile iconName={iconName} tone="error" size={40} />
          <AppText style={styles.description}>{description}</AppText>
        </View>
      ))}
      <AppText variant="secondary" color="textSecondary">
        Posts and photos can take a few minutes to disappear. The guide and Find My Car keep working without
        an account.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: ROW_LAYOUT,
  description: { flex: 1 },
});
