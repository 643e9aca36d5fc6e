import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { NoPostsCard } from '../components/posts/NoPostsCard';
import { PostList } from '../components/posts/PostList';
import { usePlace } from '../hooks/catalog/useCatalog';
import { useOpenContribute } from '../hooks/posts/useOpenContribute';
import type { ScreenProps } from '../navigation/types';

export function CommunityPostsScreen({ route }: ScreenProps<'CommunityPosts'>) {
  const { placeId } = route.params;
  const place = usePlace(placeId);
  const openContribute = useOpenContribute();
  return (
    <Screen>
      <ScreenHeader
        title="Community"
        subtitle={placeId === undefined ? 'The latest from around Aotearoa' : place?.name}
        trailing={
          place && (
            <IconButton
              iconName="add"
              accessibilityLabel="Add a post"
              onPress={() => openContribute(place.id)}
            />
          )
        }
      />
      <PostList
        filter={placeId === undefined ? { status: 'visible' } : { status: 'visible', placeId }}
        emptyState={
          place ? (
            <NoPostsCard placeId={place.id} />
          ) : (
            <EmptyState
              iconName="chatbubbles"
              title="No posts yet"
              message="Open any place and tap Add yours."
            />
          )
        }
      />
    </Screen>
  );
}
