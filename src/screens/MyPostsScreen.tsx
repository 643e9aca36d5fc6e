import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ExplorePlacesButton } from '../components/places/ExplorePlacesButton';
import { IllustrationStack } from '../components/places/IllustrationStack';
import { PostList } from '../components/posts/PostList';
import { SignInRequired } from '../components/signIn/SignInRequired';
import { useUid } from '../hooks/common/useSession';

export function MyPostsScreen() {
  const uid = useUid();
  const emptyState = (
    <EmptyState
      picture={<IllustrationStack illustrationIds={['nugget-point', 'wharariki-beach', 'lake-tekapo']} />}
      title="You haven’t posted yet"
      message="Open any place and tap “Add yours” to share a tip or a photo."
    >
      <ExplorePlacesButton />
    </EmptyState>
  );
  return (
    <Screen>
      <ScreenHeader title="My posts" subtitle="Your tips, reviews and photos" />
      {uid === null ? (
        <SignInRequired title="Sign in to see your posts" />
      ) : (
        <PostList filter={{ userId: uid }} emptyState={emptyState} />
      )}
    </Screen>
  );
}
