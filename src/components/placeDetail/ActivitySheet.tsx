import {
  createActivityTarget,
  createCommunityActivityTarget,
  type DisplayedPost,
  type Place,
} from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { useLastDefinedValue } from '../../hooks/common/useLastDefinedValue';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { ListButtons } from '../myList/ListButtons';
import { PostByline } from '../posts/PostByline';
import { ActivityDetails } from './ActivityDetails';

interface ActivitySheetProps {
  place: Place;
  posts: DisplayedPost[];
  /** The id of one of the place's activities or of `posts`. The sheet is closed for any other value. */
  activityId: string | undefined;
  isPreview: boolean;
  onClose: () => void;
}

export function ActivitySheet({ place, posts, activityId, isPreview, onClose }: ActivitySheetProps) {
  const navigation = useNavigation();
  // The last id is retained, so that the sheet keeps its content while it closes.
  const displayedId = useLastDefinedValue(activityId);

  const activity = place.activities.find(({ id }) => id === displayedId);
  const post = posts.find(({ id }) => id === displayedId);
  const listTarget = activity
    ? createActivityTarget(place.id, activity)
    : post && createCommunityActivityTarget(post);
  const title = activity?.title ?? 'From a traveller';

  function openLink(url: string): void {
    onClose();
    navigation.navigate('Article', { url, title });
  }

  return (
    <Sheet isOpen={activityId !== undefined && listTarget !== undefined} onClose={onClose} title={title}>
      {activity && <ActivityDetails activity={activity} onOpenLink={openLink} />}
      {post && <AppText>{post.text}</AppText>}
      {post && <PostByline post={post} />}
      {listTarget && !isPreview && <ListButtons target={listTarget} onAction={onClose} />}
    </Sheet>
  );
}
