import { createListItem, createPlaceTarget, type ListItem } from '@fantail/domain';
import type { EmulatorAdmin } from './emulatorAdmin';
import { getPlace } from './getPlace';

/** A place's slug, optionally with field values. An item with `doneAt` is checked off. */
export type SeedItem = string | ({ slug: string } & Partial<ListItem>);

/** Writes list items to the server, in the given order. */
export async function seedListItems(
  { firestore }: EmulatorAdmin,
  uid: string,
  seedItems: SeedItem[],
): Promise<void> {
  const batch = firestore.batch();
  seedItems.forEach((seedItem, index) => {
    const { slug, ...fields } = typeof seedItem === 'string' ? { slug: seedItem } : seedItem;
    const item: ListItem = {
      ...createListItem(createPlaceTarget(getPlace(slug)), uid, index * 1000, new Date()),
      state: fields.doneAt ? 'done' : 'todo',
      ...fields,
    };
    batch.set(firestore.doc(`users/${uid}/listItems/${item.id}`), item);
  });
  await batch.commit();
}
