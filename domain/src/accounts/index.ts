export {
  CREATE_PROFILE,
  DELETE_ACCOUNT,
  GET_ACCOUNT_STATUS,
  REDEEM_SIGN_IN_CODE,
  SET_AVATAR,
  type AppleAuthorization,
  type DeleteAccountRequest,
  type RedeemSignInCodeRequest,
  type SetAvatarRequest,
} from './accountContracts';
export {
  DEFAULT_DISPLAY_NAME,
  displayNameField,
  getInitialDisplayName,
  getInitials,
  MAX_DISPLAY_NAME_LENGTH,
} from './displayName';
export {
  emailField,
  getResendDelaySeconds,
  parseSignInInput,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  SIGN_IN_PAGE_PATH,
  type SignInInput,
} from './emailSignIn';
export { getPrivacyPolicy } from './getPrivacyPolicy';
export { getTermsOfUse } from './getTermsOfUse';
export { type LegalDocument } from './LegalDocument';
export {
  applyProfileWrites,
  profileWriteSchema,
  type AvatarWrite,
  type Profile,
  type ProfileWrite,
} from './profileWrites';
export { USER_ROLES, userSchema, type User } from './userSchemas';
