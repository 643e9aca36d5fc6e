import {
  CREATE_PROFILE,
  DELETE_ACCOUNT,
  GET_ACCOUNT_STATUS,
  REDEEM_SIGN_IN_CODE,
  SET_AVATAR,
} from '@fantail/domain';
import { isAccountDeleted } from '../common/accountTombstone';
import { requireUser } from '../common/authorization';
import { createCallable } from '../common/createCallable';
import type { ContextGetter } from '../common/FunctionContext';
import { deleteAccount } from './deleteAccount';
import { ensureUserProfile } from './ensureUserProfile';
import { setAvatar } from './setAvatar';
import { redeemSignInCode } from './signInCodes';

export function createAccountFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {
    [CREATE_PROFILE.name]: createCallable(getContext, CREATE_PROFILE, async (context, { data, caller }) =>
      ensureUserProfile(context, await requireUser(context, caller), data.providerName),
    ),
    [SET_AVATAR.name]: createCallable(getContext, SET_AVATAR, setAvatar),
    [REDEEM_SIGN_IN_CODE.name]: createCallable(getContext, REDEEM_SIGN_IN_CODE, redeemSignInCode),
    [DELETE_ACCOUNT.name]: createCallable(getContext, DELETE_ACCOUNT, deleteAccount),
    [GET_ACCOUNT_STATUS.name]: createCallable(
      getContext,
      GET_ACCOUNT_STATUS,
      async ({ firestore }, { data }) => ({
        isDeleted: await isAccountDeleted(firestore, data.uid),
      }),
    ),
  };
}
