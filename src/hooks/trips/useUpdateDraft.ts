import { useCallback, useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getUpdateDraftQuery } from '../../services/trips/updateDraftQuery';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';

interface UpdateDraft {
  /** Undefined until storage has been read. */
  draftText: string | null | undefined;
  saveDraftText: (text: string) => void;
}

/** The draft is cleared when the screen closes, so only the end of the process leaves one behind. */
export function useUpdateDraft(): UpdateDraft {
  const { crashReporter, queryStore } = useServices();
  const uid = useUid();
  const draftText = useStoredValue(uid === null ? null : getUpdateDraftQuery(uid));
  const saveDraftText = useCallback(
    (text: string | null) => {
      if (uid !== null) queryStore.saveValue(getUpdateDraftQuery(uid), text).catch(crashReporter.recordError);
    },
    [crashReporter, queryStore, uid],
  );

  useEffect(() => () => saveDraftText(null), [saveDraftText]);
  return { draftText, saveDraftText };
}
