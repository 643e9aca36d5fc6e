import {
  createActivityTarget,
  createCommunityActivityTarget,
  type DisplayedPost,
  type Place,
} from '@fantail/domain';
import { useUid } from '../../hooks/common/useSession';
import { AppText } from '../common/AppText';
import { ACTIVITY_APPEARANCES, formatActivityDetails } from '../places/activityAppearance';
import { PostByline } from '../posts/PostByline';
import { PostMenuButton } from '../posts/PostMenuButton';
import { MixedRowGroup } from './MixedRowGroup';
import { ThingToDoRow } from './ThingToDoRow';

interface ThingsToDoListProps {
  place: Place;
  posts: DisplayedPost[];
  isPreview: boolean;
  /** `activityId` is the id of a guide activity or of a post. */
  onOpenActivity: (activityId: string) => void;
}

export function ThingsToDoList({ place, posts, isPreview, onOpenActivity }: ThingsToDoListProps) {
  const uid = useUid();
  const guideRows = place.activities.map((activity) => (
    <ThingToDoRow
      key={activity.id}
      title={activity.title}
      accessibilityHint={formatActivityDetails(activity)}
      iconName={ACTIVITY_APPEARANCES[activity.type].iconName}
      tone={ACTIVITY_APPEARANCES[activity.type].tone}
      listTarget={isPreview ? null : createActivityTarget(place.id, activity)}
      onPress={() => onOpenActivity(activity.id)}
    >
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {formatActivityDetails(activity)}
      </AppText>
    </ThingToDoRow>
  ));

  const communityRows = posts.map((post) => (
    <ThingToDoRow
      key={post.id}
      title={createCommunityActivityTarget(post).title}
      accessibilityHint={`Suggested by ${post.userId === uid ? 'you' : post.authorName}`}
      iconName="people"
      tone="primary"
      listTarget={isPreview ? null : createCommunityActivityTarget(post)}
      menuButton={<PostMenuButton post={post} />}
      onPress={() => onOpenActivity(post.id)}
    >
      <PostByline post={post} />
    </ThingToDoRow>
  ));

  return (
    <MixedRowGroup
      placeId={place.id}
      kind="thing_to_do"
      guideRows={guideRows}
      communityRows={communityRows}
      isPreview={isPreview}
    />
  );
}
