import { StyleSheet, View } from 'react-native';
import { ROW_LAYOUT } from '../../constants/theme';
import { useOpenContribute } from '../../hooks/posts/useOpenContribute';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { RowText } from '../common/RowText';

export function NoPostsCard({ placeId }: { placeId: string }) {
  const openContribute = useOpenContribute();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile iconName="chatbubbles" tone="violet" />
        <RowText title="No posts yet" subtitle="Been here? A tip or a photo helps the next traveller." />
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
  row: ROW_LAYOUT,
});
