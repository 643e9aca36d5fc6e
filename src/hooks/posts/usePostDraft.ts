import type { PostContent } from '@fantail/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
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
 * started while signed out takes precedence, so that it reopens after sign-in. It then moves to the account, where
 * the device's next user cannot see it, unless that would replace a draft of the account.
 */
export function usePostDraft(placeId: string): PostDraft | undefined {
  const { crashReporter, queryStore } = useServices();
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
  const isDeviceDraft = draft?.query.key === deviceQuery.key;
  if (isDeviceDraft && userQuery.key !== deviceQuery.key && userContent === null)
    setDraft({ ...draft, query: userQuery });

  useEffect(() => {
    if (!draft || isDeviceDraft || !deviceContent) return;
    queryStore
      .saveValue(draft.query, deviceContent)
      .then(() => queryStore.saveValue(getPostDraftQuery(null, placeId), null))
      .catch(crashReporter.recordError);
  }, [draft, isDeviceDraft, deviceContent, placeId, queryStore, crashReporter]);

  return draft;
}
