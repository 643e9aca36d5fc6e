import type { CallableContract } from '@fantail/domain';
import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from '../../config/firebaseClient';
import { NetworkError, RejectionError, isNetworkError } from '../errors';
import type { Connectivity } from './createConnectivity';
import { REQUEST_TIMEOUT_MS, runWithTimeout } from './runWithTimeout';

/** Calls a Cloud Function. A refusal rejects with `RejectionError`, which has the function's message and code. */
export type FunctionCaller = <Request, Response>(
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>,
  timeoutMs?: number,
) => Promise<Response>;

function convertCallError(error: unknown): unknown {
  if (!(error instanceof FirebaseError) || isNetworkError(error)) return error;
  const code = error.code.replace('functions/', '');
  // A response from a proxy or the platform has no error body, so the SDK uses the code as the message.
  if (error.message === code)
    return new NetworkError(`The call did not reach the function: ${error.message}`);
  return new RejectionError(error.message, code);
}

export function createFunctionCaller(firebase: FirebaseClient, connectivity: Connectivity): FunctionCaller {
  return async (contract, request, timeoutMs = REQUEST_TIMEOUT_MS) => {
    connectivity.assertOnline();
    const callable = httpsCallable(firebase.functions, contract.name, { timeout: timeoutMs });
    // The SDK's own timeout starts only after the ID token refresh, which can stall.
    const { data } = await runWithTimeout(callable(request), timeoutMs).catch((error: unknown) => {
      throw convertCallError(error);
    });
    return contract.responseSchema.validateSync(data);
  };
}
