import { boolean, object, string, type InferType } from 'yup';
import { dateTimeField, uidField } from '../common';

/** A `users/{uid}/blockedUsers/{id}` document. */
export const blockedUserSchema = object({
  id: uidField,
  displayName: string().required(),
  createdAt: dateTimeField,
});

export const blockWriteSchema = object({ user: blockedUserSchema, isBlocked: boolean().required() });

export type BlockedUser = InferType<typeof blockedUserSchema>;
export type BlockWrite = InferType<typeof blockWriteSchema>;

export function applyBlockWrites(blockedUsers: BlockedUser[], writes: BlockWrite[]): BlockedUser[] {
  const usersById = new Map(blockedUsers.map((user) => [user.id, user]));
  for (const { user, isBlocked } of writes) {
    if (isBlocked) usersById.set(user.id, user);
    else usersById.delete(user.id);
  }
  return [...usersById.values()];
}
