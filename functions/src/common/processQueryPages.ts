import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Calls `processPage` with each page of the results in turn. It may change or delete the documents. */
export async function processQueryPages(
  query: Query,
  processPage: (snapshots: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  const { docs } = await query.limit(PAGE_SIZE).get();
  if (docs.length > 0) await processPage(docs);
  if (docs.length === PAGE_SIZE) return processQueryPages(query.startAfter(docs.at(-1)), processPage);
}
