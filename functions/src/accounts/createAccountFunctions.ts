import {
  CREATE_PROFILE,
  DELETE_ACCOUNT,
  GET_ACCOUNT_STATUS,
  REDEEM_SIGN_IN_CODE,
  SET_AVATAR,
} from '@fantail/domain';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { getAccountTombstoneReference } from '../common/accountTombstone';
import { requireUser } from '../common/authorization';
import { createCallable } from '../common/createCallable';
import type { ContextGetter } from '../common/FunctionContext';
import { deleteAccount, sweepDeletedAccounts } from './deleteAccount';
import { ensureUserProfile } from './ensureUserProfile';
import { setAvatar } from './setAvatar';
import { redeemSignInCode } from './signInCodes';

const DELETION_OPTIONS = { timeoutSeconds: 540 };

export function createAccountFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {
    [CREATE_PROFILE.name]: createCallable(getContext, CREATE_PROFILE, async (context, { data, caller }) =>
      ensureUserProfile(context, await requireUser(context, caller), data.providerName),
    ),
    [SET_AVATAR.name]: createCallable(getContext, SET_AVATAR, setAvatar),
    [REDEEM_SIGN_IN_CODE.name]: createCallable(getContext, REDEEM_SIGN_IN_CODE, redeemSignInCode),
    [DELETE_ACCOUNT.name]: createCallable(getContext, DELETE_ACCOUNT, deleteAccount, DELETION_OPTIONS),
    [GET_ACCOUNT_STATUS.name]: createCallable(
      getContext,
      GET_ACCOUNT_STATUS,
      async ({ firestore }, { data }) => ({
        isDeleted: (await getAccountTombstoneReference(firestore, data.uid).get()).exists,
      }),
    ),
    sweepDeletedAccounts: onSchedule({ schedule: 'every 60 minutes', ...DELETION_OPTIONS }, () =>
      sweepDeletedAccounts(getContext()),
    ),
  };
}
