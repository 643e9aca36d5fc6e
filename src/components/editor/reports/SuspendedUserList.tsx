import type { UserSummary } from '@fantail/domain';
import { CardList } from '../../common/CardList';
import { EmptyState } from '../../common/EmptyState';
import { UserRow } from '../../common/UserRow';
import { SuspensionButton } from './SuspensionButton';

export function SuspendedUserList({ users }: { users: UserSummary[] }) {
  if (users.length === 0)
    return (
      <EmptyState
        iconName="people"
        title="Nobody is suspended"
        message="You can suspend an author from one of their reported posts."
      />
    );
  return (
    <CardList
      data={users}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <UserRow
          user={item}
          subtitle="Suspended"
          trailing={<SuspensionButton key={item.id} user={item} isSuspended />}
        />
      )}
    />
  );
}
