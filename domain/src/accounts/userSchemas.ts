import { boolean, object, string, type InferType } from 'yup';
import { dateTimeField, uidField } from '../common';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const USER_ROLES = ['traveller', 'editor'] as const;

export const displayNameField = string()
  .defined()
  .trim()
  .min(MIN_DISPLAY_NAME_LENGTH, `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters`)
  .max(MAX_DISPLAY_NAME_LENGTH, `Keep your name to ${MAX_DISPLAY_NAME_LENGTH} characters`);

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
