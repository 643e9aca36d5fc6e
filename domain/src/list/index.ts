export { applyListWrite, applyListWrites, getListItemChanges, hasNoteConflict } from './applyListWrites';
export { createCheckOffTombstone } from './checkOffEvents';
export {
  createAddWrite,
  createCheckOffWrite,
  createListItem,
  createMoveWrite,
  createNoteWrite,
  createRemoveFromTripWrite,
  createRemoveWrite,
  createRestoreWrite,
  createUncheckWrite,
  createVisitDateWrite,
} from './createListWrite';
export { calculatePositionChanges, getAppendPosition } from './listPositions';
export {
  calculateListProgress,
  calculateParkProgress,
  findContainingPark,
  isItemInCatalog,
  type Progress,
} from './listProgress';
export {
  listItemSchema,
  listNoteField,
  listTargetSchema,
  listWriteSchema,
  MAX_LIST_NOTE_LENGTH,
  type ListItem,
  type ListTarget,
  type ListWrite,
} from './listSchemas';
export {
  createActivityTarget,
  createCommunityActivityTarget,
  createPlaceTarget,
  formatTargetTitle,
  getListItemId,
} from './listTargets';
