import { useServices } from '../../contexts/ServicesContext';
import { getEditorQueries, type EditorQueries } from '../../services/editor/editorQueries';
import { useUid } from '../common/useSession';

/** For screens behind `EditorGate`, which renders them only while an editor is signed in. */
export function useEditorQueries(): EditorQueries {
  return getEditorQueries(useServices(), useUid() ?? '');
}
