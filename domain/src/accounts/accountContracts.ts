import { boolean, object, string, type InferType } from 'yup';
import { emptySchema, revisionField, uidField } from '../common';
import { mediaKeyField } from '../media';
import { MAX_DISPLAY_NAME_LENGTH } from './displayName';
import { emailField, signInCodeField } from './emailSignIn';
import { userSchema } from './userSchemas';

const MAX_TOKEN_LENGTH = 4096;

/** Apple's single-use authorization code, and the Firebase ID token of the user whom it belongs to. */
const appleAuthorizationSchema = object({
  code: string().required().max(MAX_TOKEN_LENGTH),
  idToken: string().required().max(MAX_TOKEN_LENGTH),
});

export const CREATE_PROFILE = {
  name: 'createProfile',
  requestSchema: object({ providerName: string().defined().nullable().max(MAX_DISPLAY_NAME_LENGTH) }),
  responseSchema: userSchema,
};

export const SET_AVATAR = {
  name: 'setAvatar',
  requestSchema: object({ photoKey: mediaKeyField.nullable(), revision: revisionField }),
  responseSchema: userSchema.pick(['avatarUrl', 'avatarRevision']),
};

export const REDEEM_SIGN_IN_CODE = {
  name: 'redeemSignInCode',
  requestSchema: object({ email: emailField, code: signInCodeField }),
  responseSchema: object({ customToken: string().required() }),
};

export const DELETE_ACCOUNT = {
  name: 'deleteAccount',
  // `uid` must equal the caller's, so a delayed call cannot delete the account that signed in next.
  requestSchema: object({
    uid: uidField,
    appleAuthorization: appleAuthorizationSchema.nullable().default(null),
  }),
  responseSchema: emptySchema,
};

/** Needs no sign-in, because a device asks after Firebase has ended its session. */
export const GET_ACCOUNT_STATUS = {
  name: 'getAccountStatus',
  requestSchema: object({ uid: uidField }),
  responseSchema: object({ isDeleted: boolean().required() }),
};

export type AppleAuthorization = InferType<typeof appleAuthorizationSchema>;
export type SetAvatarRequest = InferType<typeof SET_AVATAR.requestSchema>;
export type RedeemSignInCodeRequest = InferType<typeof REDEEM_SIGN_IN_CODE.requestSchema>;
export type DeleteAccountRequest = InferType<typeof DELETE_ACCOUNT.requestSchema>;
