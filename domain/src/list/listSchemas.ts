import { boolean, number, object, string, type InferType } from 'yup';
import { dateTimeField, revisionField, uidField, uuidField } from '../common';
import { tripEventSchema } from '../trips/tripSchemas';

export const MAX_LIST_NOTE_LENGTH = 500;
export const MAX_LIST_TITLE_LENGTH = 120;

export const listNoteField = string()
  .defined()
  .trim()
  .max(MAX_LIST_NOTE_LENGTH, `Keep your note to ${MAX_LIST_NOTE_LENGTH} characters`);

/** A `users/{uid}/listItems/{id}` document. Each group of mutable fields has its own revision. */
export const listItemSchema = object({
  id: uuidField,
  userId: uidField,
  placeId: uuidField,
  /** The id of a guide activity, or of a community post when `isCommunityActivity` is true. */
  activityId: uuidField.nullable(),
  isCommunityActivity: boolean().required(),
  title: string().required().max(MAX_LIST_TITLE_LENGTH),
  createdAt: dateTimeField,

  isRemoved: boolean().required(),
  removalRevision: revisionField,

  state: string()
    .required()
    .oneOf(['todo', 'done'] as const),
  doneAt: dateTimeField.nullable(),
  /** The trip that holds this item's check-off event. */
  tripId: uuidField.nullable(),
  stateRevision: revisionField,

  position: number().required().integer(),
  positionRevision: revisionField,

  note: listNoteField,
  noteRevision: revisionField,
});

const LIST_ACTIONS = [
  'add',
  'checkOff',
  'uncheck',
  'setVisitDate',
  'removeFromTrip',
  'move',
  'setNote',
  'remove',
  'restore',
] as const;

/** One queued list change. `item` is the item after the change; `action` selects the fields that are written. */
export const listWriteSchema = object({
  action: string().required().oneOf(LIST_ACTIONS),
  item: listItemSchema,
  /** The event or tombstone that the change causes, as far as the device knows the item's trip. */
  tripEvent: tripEventSchema.nullable().default(null),
  /** For "setNote", the text that the user edited. */
  previousNote: string(),
});

export const listTargetSchema = listItemSchema.pick([
  'placeId',
  'activityId',
  'isCommunityActivity',
  'title',
]);

export type ListItem = InferType<typeof listItemSchema>;
export type ListWrite = InferType<typeof listWriteSchema>;
export type ListAction = ListWrite['action'];
/** A place or an activity that can be put on the list. */
export type ListTarget = InferType<typeof listTargetSchema>;
