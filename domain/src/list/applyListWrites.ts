import type { ListAction, ListItem, ListWrite } from './listSchemas';

type FieldGroup = 'removal' | 'state' | 'position' | 'note';

const FIELD_GROUPS_BY_ACTION: Record<ListAction, FieldGroup[]> = {
  add: ['removal'],
  checkOff: ['removal', 'state'],
  uncheck: ['state'],
  setVisitDate: ['removal', 'state'],
  removeFromTrip: ['removal', 'state'],
  move: ['position'],
  setNote: ['note'],
  remove: ['removal', 'state'],
  restore: ['removal', 'state'],
};

function pickFieldGroup(item: ListItem, group: FieldGroup): Partial<ListItem> {
  switch (group) {
    case 'removal':
      return { isRemoved: item.isRemoved, removalRevision: item.removalRevision };
    case 'state':
      return {
        state: item.state,
        doneAt: item.doneAt,
        tripId: item.tripId,
        stateRevision: item.stateRevision,
      };
    case 'position':
      return { position: item.position, positionRevision: item.positionRevision };
    case 'note':
      return { note: item.note, noteRevision: item.noteRevision };
  }
}

/** Returns the fields that `write` changes in `storedItem`: none when it is already applied or superseded. */
export function getListItemChanges(storedItem: ListItem, { action, item }: ListWrite): Partial<ListItem> {
  // A device that has not received a check-off can repeat it without knowing its trip.
  const tripId = action === 'checkOff' ? (item.tripId ?? storedItem.tripId) : item.tripId;
  return FIELD_GROUPS_BY_ACTION[action]
    .filter((group) => item[`${group}Revision`] > storedItem[`${group}Revision`])
    .reduce((changes, group) => ({ ...changes, ...pickFieldGroup({ ...item, tripId }, group) }), {});
}

/** Returns true when the "setNote" `write` would replace text in `storedItem` that its author has not seen. */
export function hasNoteConflict(storedItem: ListItem, write: ListWrite): boolean {
  return !['', write.previousNote, write.item.note].includes(storedItem.note);
}

/** Returns the item after `write`. Only a write that sets `isRemoved` creates a missing item. */
export function applyListWrite(storedItem: ListItem | undefined, write: ListWrite): ListItem | undefined {
  if (storedItem) return { ...storedItem, ...getListItemChanges(storedItem, write) };
  return FIELD_GROUPS_BY_ACTION[write.action].includes('removal') ? write.item : undefined;
}

/** Returns the items after all `writes`, in list order. Removed items are included. */
export function applyListWrites(storedItems: ListItem[], writes: ListWrite[]): ListItem[] {
  const itemsById = new Map(storedItems.map((item) => [item.id, item]));
  for (const write of writes) {
    const item = applyListWrite(itemsById.get(write.item.id), write);
    if (item) itemsById.set(item.id, item);
  }
  return [...itemsById.values()].sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}
