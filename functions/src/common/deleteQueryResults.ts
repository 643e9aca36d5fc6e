import type { Query } from 'firebase-admin/firestore';
import { processQueryPages } from './processQueryPages';

export function deleteQueryResults(query: Query): Promise<void> {
  return processQueryPages(query, (snapshots) => Promise.all(snapshots.map(({ ref }) => ref.delete())));
}
