import type { CallableContract, Validator } from '@fantail/domain';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/v2/https';
import { ValidationError } from 'yup';
import type { ContextGetter, FunctionContext } from './FunctionContext';

/** The verified identity of a caller. `role` is the custom claim of its ID token. */
export interface Caller {
  uid: string;
  role: unknown;
}

export interface CallRequest<Data> {
  data: Data;
  caller: Caller | null;
}

type CallHandler<Request, Response> = (
  context: FunctionContext,
  request: CallRequest<Request>,
) => Promise<Response>;

function validateRequest<Request>(schema: Validator<Request>, data: unknown): Request {
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    if (ValidationError.isError(error)) throw new HttpsError('invalid-argument', error.message);
    throw error;
  }
}

/**
 * E-mail links need the password provider, through which anyone can register any address without proving it.
 * Such an account counts as signed out, so that it cannot post, report or upload.
 */
function getCaller(auth: CallableRequest['auth']): Caller | null {
  if (!auth) return null;
  const { firebase, email_verified: isEmailVerified, role } = auth.token;
  return firebase.sign_in_provider === 'password' && !isEmailVerified ? null : { uid: auth.uid, role };
}

/**
 * Creates a callable function that validates its request against `contract`. The app displays the message of an
 * `HttpsError` that `handler` throws, so that message is text for users.
 */
export function createCallable<Request, Response>(
  getContext: ContextGetter,
  contract: CallableContract<Request, Response>,
  handler: CallHandler<Request, NoInfer<Response>>,
): ReturnType<typeof onCall> {
  return onCall(({ data, auth }) =>
    handler(getContext(), {
      data: validateRequest(contract.requestSchema, data),
      caller: getCaller(auth),
    }),
  );
}
