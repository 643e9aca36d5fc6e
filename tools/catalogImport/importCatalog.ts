import type { CatalogContent } from '@fantail/domain';
import type { Firestore } from 'firebase-admin/firestore';

// SCAFFOLD
export async function importCatalog(firestore: Firestore, content: CatalogContent): Promise<void> {
  const batch = firestore.batch();
  content.categories.forEach((category) => batch.set(firestore.doc(`categories/${category.id}`), category));
  for (const { articles, ...place } of content.places) {
    batch.set(firestore.doc(`places/${place.id}`), place);
    articles.forEach((article, sortOrder) =>
      batch.set(firestore.doc(`places/${place.id}/articles/${article.id}`), {
        ...article,
        sortOrder,
        status: place.status,
      }),
    );
  }
  batch.set(firestore.doc('catalog/manifest'), {
    places: Object.fromEntries(content.places.map((place) => [place.id, place.updatedAt])),
    categories: Object.fromEntries(content.categories.map((category) => [category.id, category.updatedAt])),
  });
  await batch.commit();
}
