import type { PostContent } from '@fantail/domain';
import { useState } from 'react';
import { getPostDraftQuery } from '../../services/posts/postDrafts';
import type { StoredQuery } from '../../services/queries/StoredQuery';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';

export interface PostDraft {
  query: StoredQuery<PostContent>;
  initialContent: PostContent | null;
}

/**
 * Returns the place's draft as it was stored on mount, or undefined until storage has been read. A draft that was
 * started while signed out takes precedence, so that it reopens after sign-in.
 */
export function usePostDraft(placeId: string): PostDraft | undefined {
  const deviceQuery = getPostDraftQuery(null, placeId);
  const userQuery = getPostDraftQuery(useUid(), placeId);
  const deviceContent = useStoredValue(deviceQuery);
  const userContent = useStoredValue(userQuery);
  const [draft, setDraft] = useState<PostDraft>();

  if (!draft && deviceContent !== undefined && userContent !== undefined)
    setDraft({
      query: deviceContent ? deviceQuery : userQuery,
      initialContent: deviceContent ?? userContent,
    });
  return draft;
}
