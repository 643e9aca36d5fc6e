import type { Activity, Place } from '../catalog';
import { MAX_LIST_TITLE_LENGTH, type ListTarget } from './listSchemas';

/** Keeps a toast that quotes a title to two lines. */
const MAX_QUOTED_TITLE_LENGTH = 36;

function createTitle(text: string, maxLength = MAX_LIST_TITLE_LENGTH): string {
  const singleLineText = text.replace(/\s+/g, ' ').trim();
  if (singleLineText.length <= maxLength) return singleLineText;
  // A trailing high surrogate is half of a truncated emoji and is not valid Unicode.
  return `${singleLineText.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The id depends only on the target, so neither a retry nor a second device can create a duplicate. */
export function getListItemId(target: ListTarget): string {
  return target.activityId ?? target.placeId;
}

export function createPlaceTarget(place: Pick<Place, 'id' | 'name'>): ListTarget {
  return { placeId: place.id, activityId: null, isCommunityActivity: false, title: createTitle(place.name) };
}

export function createActivityTarget(placeId: string, activity: Pick<Activity, 'id' | 'title'>): ListTarget {
  return { placeId, activityId: activity.id, isCommunityActivity: false, title: createTitle(activity.title) };
}

export function createCommunityActivityTarget(post: {
  id: string;
  placeId: string;
  text: string;
}): ListTarget {
  return {
    placeId: post.placeId,
    activityId: post.id,
    isCommunityActivity: true,
    title: createTitle(post.text),
  };
}

/** Returns the title for use inside a sentence. A community title is itself a sentence, so its start is quoted. */
export function formatTargetTitle({ title, isCommunityActivity }: ListTarget): string {
  if (!isCommunityActivity) return title;
  const excerpt = createTitle(title, MAX_QUOTED_TITLE_LENGTH);
  return `“${excerpt === title ? title : excerpt.replace(/[.,]? \S*$/, '…')}”`;
}
