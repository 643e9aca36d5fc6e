import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useOpenContribute } from '../../hooks/posts/useOpenContribute';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

export function NoPostsCard({ placeId }: { placeId: string }) {
  const openContribute = useOpenContribute();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile iconName="chatbubbles" tone="violet" />
        <View style={styles.text}>
          <AppText variant="item">No posts yet</AppText>
          <AppText variant="secondary" color="textSecondary">
            Been here? A tip or a photo helps the next traveller.
          </AppText>
        </View>
      </View>
      <Button
        label="Write the first post"
        variant="tinted"
        iconName="create"
        onPress={() => openContribute(placeId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
