import {
  getInitialDisplayName,
  getResendDelaySeconds,
  REDEEM_SIGN_IN_CODE,
  SIGN_IN_PAGE_PATH,
} from '@fantail/domain';
import {
  sendSignInLinkToEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailLink,
} from 'firebase/auth';
import type { IdentityProvider } from '../auth/IdentityProvider';
import type { CoreServices } from '../createCoreServices';
import { EMAIL_LINK_REQUEST_QUERY } from './emailLinkRequest';
import { PROVIDER_NAME_QUERY } from './providerName';
import { runAuthRequest } from './runAuthRequest';

export interface SignInActions {
  /** Resolves without signing in when the user cancels. */
  signInWithProvider(provider: IdentityProvider): Promise<void>;
  /** Sends nothing while the previous link to `email` is within its cooldown. */
  sendEmailLink(email: string): Promise<void>;
  signInWithLink(email: string, oobCode: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
}

export function createSignInActions(core: CoreServices): SignInActions {
  const { callFunction, config, connectivity, crashReporter, firebase, queryStore } = core;
  const signInPageUrl = config.pagesBaseUrl + SIGN_IN_PAGE_PATH;

  return {
    async signInWithProvider(provider) {
      connectivity.assertOnline();
      const identity = await provider.requestIdentity();
      if (!identity) return;
      const { credential, displayName } = identity;
      if (displayName !== null) {
        const providerName = {
          providerId: credential.providerId,
          displayName: getInitialDisplayName(displayName),
        };
        await queryStore
          .updateValue(PROVIDER_NAME_QUERY, () => providerName)
          .catch(crashReporter.recordError);
      }
      await runAuthRequest(connectivity, () => signInWithCredential(firebase.auth, credential));
    },
    async sendEmailLink(email) {
      const previousRequest = await queryStore.loadValue(EMAIL_LINK_REQUEST_QUERY);
      if (previousRequest?.email === email && getResendDelaySeconds(previousRequest.sentAt, new Date()) > 0)
        return;
      await runAuthRequest(connectivity, () =>
        sendSignInLinkToEmail(firebase.auth, email, { url: signInPageUrl, handleCodeInApp: true }),
      );
      // Without the stored request the link still works: the app asks for the address again.
      await queryStore
        .updateValue(EMAIL_LINK_REQUEST_QUERY, () => ({ email, sentAt: new Date().toISOString() }))
        .catch(crashReporter.recordError);
    },
    signInWithLink(email, oobCode) {
      const link = `${signInPageUrl}?mode=signIn&apiKey=${firebase.auth.config.apiKey}&oobCode=${encodeURIComponent(oobCode)}`;
      return runAuthRequest(connectivity, () => signInWithEmailLink(firebase.auth, email, link));
    },
    async signInWithCode(email, code) {
      const { customToken } = await callFunction(REDEEM_SIGN_IN_CODE, { email, code });
      await runAuthRequest(connectivity, () => signInWithCustomToken(firebase.auth, customToken));
    },
  };
}
