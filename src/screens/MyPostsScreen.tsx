import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { IllustrationStack } from '../components/places/IllustrationStack';
import { PostList } from '../components/posts/PostList';
import { SignInRequired } from '../components/signIn/SignInRequired';
import { useUid } from '../hooks/common/useSession';
import type { ScreenProps } from '../navigation/types';

export function MyPostsScreen({ navigation }: ScreenProps<'MyPosts'>) {
  const uid = useUid();
  const emptyState = (
    <EmptyState
      picture={<IllustrationStack illustrationIds={['nugget-point', 'wharariki-beach', 'lake-tekapo']} />}
      title="You haven’t posted yet"
      message="Open any place and tap Add yours to share a tip, a thing to do or your photos."
    >
      <Button label="Explore places" iconName="compass" onPress={() => navigation.navigate('Search')} />
    </EmptyState>
  );
  return (
    <Screen>
      <ScreenHeader title="My posts" subtitle="What you’ve shared with other travellers" />
      {uid === null ? (
        <SignInRequired title="Sign in to see your posts" />
      ) : (
        <PostList filter={{ userId: uid }} emptyState={emptyState} />
      )}
    </Screen>
  );
}
