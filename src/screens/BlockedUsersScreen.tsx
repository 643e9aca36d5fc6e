import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { BlockedUserList } from '../components/posts/BlockedUserList';
import { SignInRequired } from '../components/signIn/SignInRequired';
import { useUid } from '../hooks/common/useSession';

export function BlockedUsersScreen() {
  const uid = useUid();
  return (
    <Screen>
      <ScreenHeader title="Blocked users" subtitle="Their posts are hidden from you" />
      {uid === null ? <SignInRequired title="Sign in to see who you’ve blocked" /> : <BlockedUserList />}
    </Screen>
  );
}
