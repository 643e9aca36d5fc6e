import { CATALOG_MANIFEST_PATH, type CatalogContent } from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { writeCatalogChanges } from '../../functions/src/editor/catalogDocuments';
import { getImportRecords } from './importRecords';
import { planImport, type ImportResult } from './planImport';

/**
 * Writes the new and changed entries of `content`, except those that an editor has changed or deleted. It uses
 * one transaction, because an app removes every place that an incomplete manifest does not list.
 */
export function importCatalog(
  firestore: Firestore,
  content: CatalogContent,
  { isDryRun = false } = {},
): Promise<ImportResult[]> {
  return firestore.runTransaction(async (transaction) => {
    const manifest = await transaction.get(firestore.doc(CATALOG_MANIFEST_PATH));
    const plan = await planImport(firestore, transaction, content);
    if (isDryRun) return plan.results;

    if (!manifest.exists) transaction.create(manifest.ref, { places: {}, categories: {} });
    writeCatalogChanges(firestore, transaction, plan);
    plan.recordsById.forEach((record, id) => transaction.set(getImportRecords(firestore).doc(id), record));
    return plan.results;
  });
}
