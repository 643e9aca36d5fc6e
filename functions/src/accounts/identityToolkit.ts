import { uidField, type AppleAuthorization } from '@fantail/domain';
import { object, string } from 'yup';
import type { ServerConfig } from '../common/FunctionContext';

const REQUEST_TIMEOUT_MS = 10_000;

const errorResponseSchema = object({ error: object({ message: string().required() }) });
const signInResponseSchema = object({ localId: uidField });

/** A refusal by the Identity Toolkit API. `message` is its error code, such as "INVALID_OOB_CODE". */
export class IdentityToolkitError extends Error {
  name = 'IdentityToolkitError';
}

async function postRequest(
  { identityToolkit }: ServerConfig,
  path: string,
  body: object,
  headers: Record<string, string> = {},
): Promise<unknown> {
  const response = await fetch(`${identityToolkit.baseUrl}${path}?key=${identityToolkit.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const responseBody: unknown = await response.json();
  if (response.ok) return responseBody;
  // A description can follow the code, as in "INVALID_EMAIL : The email provided does not match".
  const [errorCode] = errorResponseSchema.validateSync(responseBody).error.message.split(' ');
  throw new IdentityToolkitError(errorCode);
}

/** Consumes an e-mail link and resolves with the uid of `email`, whose Auth user is created when missing. */
export async function consumeEmailLink(
  config: ServerConfig,
  email: string,
  oobCode: string,
): Promise<string> {
  const response = await postRequest(config, '/v1/accounts:signInWithEmailLink', { email, oobCode });
  return signInResponseSchema.validateSync(response).localId;
}

export async function sendEmailLink(config: ServerConfig, email: string, pagePath: string): Promise<void> {
  await postRequest(config, '/v1/accounts:sendOobCode', {
    requestType: 'EMAIL_SIGNIN',
    email,
    continueUrl: config.pagesBaseUrl + pagePath,
    canHandleCodeInApp: true,
  });
}

/** Uses the REST method because the JavaScript SDK can revoke only an access token, which iOS does not provide. */
export async function revokeAppleToken(
  config: ServerConfig,
  { code, idToken }: AppleAuthorization,
): Promise<void> {
  const bundleId = config.appLinks.appleAppId.replace(/^[^.]+\./, '');
  await postRequest(
    config,
    '/v2/accounts:revokeToken',
    { providerId: 'apple.com', tokenType: 'CODE', token: code, idToken },
    { 'X-Ios-Bundle-Identifier': bundleId },
  );
}
