import {
  createActivityTarget,
  createCommunityActivityTarget,
  type DisplayedPost,
  type Place,
} from '@fantail/domain';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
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
  const { device } = useServices();
  const showError = useErrorToast();
  // The last id is retained, so that the sheet keeps its content while it closes.
  const displayedId = useLastDefinedValue(activityId);

  const activity = place.activities.find(({ id }) => id === displayedId);
  const post = posts.find(({ id }) => id === displayedId);
  const listTarget = activity
    ? createActivityTarget(place.id, activity)
    : post && createCommunityActivityTarget(post);
  const title = activity?.title ?? 'From a traveller';

  // Track alerts can depend on scripts, which the article view does not run on Android.
  function openLink(url: string): void {
    device.system.openUrl(url).catch(showError);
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
