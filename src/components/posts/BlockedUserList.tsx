import { formatNewZealandDate, type BlockedUser } from '@fantail/domain';
import { useBlockedUsers } from '../../hooks/posts/useBlockedUsers';
import { useSetUserBlocked } from '../../hooks/posts/useSetUserBlocked';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { PillButton } from '../common/PillButton';
import { ScrollContent } from '../common/ScrollContent';
import { UserRow } from '../common/UserRow';

function BlockedUserRow({ user }: { user: BlockedUser }) {
  const setUserBlocked = useSetUserBlocked();
  return (
    <UserRow
      user={user}
      subtitle={`Blocked ${formatNewZealandDate(user.createdAt)}`}
      trailing={
        <PillButton
          label="Unblock"
          accessibilityLabel={`Unblock ${user.displayName}`}
          onPress={() => setUserBlocked(user, false)}
        />
      }
    />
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
      renderItem={({ item }) => <BlockedUserRow user={item} />}
    />
  );
}
