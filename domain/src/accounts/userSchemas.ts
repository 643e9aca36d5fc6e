import { boolean, object, string, type InferType } from 'yup';
import { dateTimeField, uidField } from '../common';
import { displayNameField } from './displayName';

export const USER_ROLES = ['traveller', 'editor'] as const;

/** A `users/{uid}` document. */
export const userSchema = object({
  id: uidField,
  displayName: displayNameField,
  avatarUrl: string().defined().nullable(),
  role: string().required().oneOf(USER_ROLES),
  isSuspended: boolean().required(),
  createdAt: dateTimeField,
});

export type User = InferType<typeof userSchema>;
