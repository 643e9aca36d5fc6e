import { lazy, object, string, type InferType } from 'yup';
import { revisionField } from '../common';
import { pendingPhotoSchema } from '../media';
import { displayNameField } from './displayName';
import type { User } from './userSchemas';

const nameWriteSchema = object({
  type: string()
    .required()
    .oneOf(['setName'] as const),
  displayName: displayNameField,
});

const avatarWriteSchema = object({
  type: string()
    .required()
    .oneOf(['setAvatar'] as const),
  photo: pendingPhotoSchema.nullable().defined(),
  revision: revisionField,
});

export const profileWriteSchema = lazy((value: { type?: unknown }) =>
  value.type === 'setName' ? nameWriteSchema : avatarWriteSchema,
);

export type AvatarWrite = InferType<typeof avatarWriteSchema>;
export type ProfileWrite = InferType<typeof nameWriteSchema> | AvatarWrite;

export interface Profile extends User {
  /** The device's path of a profile photo that is not uploaded yet. */
  pendingAvatarPath: string | null;
}

function applyProfileWrite(profile: Profile, write: ProfileWrite): Profile {
  if (write.type === 'setName') return { ...profile, displayName: write.displayName };
  return {
    ...profile,
    avatarUrl: null,
    avatarRevision: write.revision,
    pendingAvatarPath: write.photo?.path ?? null,
  };
}

export function applyProfileWrites(user: User, writes: ProfileWrite[]): Profile {
  return writes.reduce(applyProfileWrite, { ...user, pendingAvatarPath: null });
}
