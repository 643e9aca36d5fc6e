import { useNavigation } from '@react-navigation/native';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { usePostFeed } from '../../hooks/posts/usePostFeed';
import { CardCarousel } from '../places/CardCarousel';
import { RecentPostCard } from './RecentPostCard';

const CARD_WIDTH = 272;
const MAX_CARD_COUNT = 10;

/** The newest posts about any published place. It is absent when there are none. */
export function RecentPosts() {
  const navigation = useNavigation();
  const { placesById } = useCatalog();
  const items = usePostFeed({ status: 'visible' }).posts.flatMap((post) => {
    const place = placesById.get(post.placeId);
    return place && post.status === 'visible' ? [{ post, place }] : [];
  });
  return (
    <CardCarousel
      title="From travellers"
      iconName="people"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all recent posts',
        onPress: () => navigation.navigate('CommunityPosts', {}),
      }}
      items={items.slice(0, MAX_CARD_COUNT)}
      getKey={({ post }) => post.id}
      renderCard={(item) => <RecentPostCard {...item} />}
      cardWidth={CARD_WIDTH}
    />
  );
}
