import { boolean, object, string, type InferType } from 'yup';
import { dateTimeField, revisionField, uidField } from '../common';
import { storedDisplayNameField } from './displayName';

export const USER_ROLES = ['traveller', 'editor'] as const;

/** A `users/{uid}` document. */
export const userSchema = object({
  id: uidField,
  displayName: storedDisplayNameField,
  avatarUrl: string().defined().nullable(),
  /** Orders photo changes. Absent until the first one. */
  avatarRevision: revisionField.optional(),
  role: string().required().oneOf(USER_ROLES),
  isSuspended: boolean().required(),
  createdAt: dateTimeField,
});

export type User = InferType<typeof userSchema>;
