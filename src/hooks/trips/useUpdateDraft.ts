import { useCallback, useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getUpdateDraftQuery, type UpdateDraft } from '../../services/trips/updateDraftQuery';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';

interface StoredUpdateDraft {
  /** Undefined until storage has been read. */
  draft: UpdateDraft | null | undefined;
  saveDraft: (values: UpdateDraft) => void;
}

/** The draft is cleared when the screen closes, so only the end of the process leaves one behind. */
export function useUpdateDraft(): StoredUpdateDraft {
  const { crashReporter, queryStore } = useServices();
  const uid = useUid();
  const draft = useStoredValue(uid === null ? null : getUpdateDraftQuery(uid));
  const saveDraft = useCallback(
    (values: UpdateDraft | null) => {
      if (uid !== null)
        queryStore.saveValue(getUpdateDraftQuery(uid), values).catch(crashReporter.recordError);
    },
    [crashReporter, queryStore, uid],
  );

  useEffect(() => () => saveDraft(null), [saveDraft]);
  return { draft, saveDraft };
}
