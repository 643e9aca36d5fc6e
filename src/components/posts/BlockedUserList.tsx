import { formatNewZealandDate, type BlockedUser } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { useBlockedUsers, useSetUserBlocked } from '../../hooks/posts/useBlockedUsers';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';

function BlockedUserCard({ user }: { user: BlockedUser }) {
  const setUserBlocked = useSetUserBlocked();
  return (
    <Card style={styles.card}>
      <Avatar name={user.displayName} url={null} />
      <View style={styles.text}>
        <AppText variant="item">{user.displayName}</AppText>
        <AppText variant="secondary" color="textSecondary">
          Blocked {formatNewZealandDate(user.createdAt)}
        </AppText>
      </View>
      <PillButton
        label="Unblock"
        accessibilityLabel={`Unblock ${user.displayName}`}
        onPress={() => setUserBlocked(user, false)}
      />
    </Card>
  );
}

export function BlockedUserList() {
  const blockedUsers = useBlockedUsers();
  if (!blockedUsers) return null;
  if (blockedUsers.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          iconName="shield-checkmark"
          tone="success"
          title="You haven’t blocked anyone"
          message="To stop seeing someone’s posts, open the menu on any of them and choose Block."
        />
      </ScrollContent>
    );
  }

  return (
    <CardList
      data={blockedUsers}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => <BlockedUserCard user={item} />}
    />
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' }, text: { flex: 1 } });
