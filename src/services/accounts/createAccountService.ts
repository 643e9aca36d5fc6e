import { signInWithCredential } from 'firebase/auth';
import type { IdentityProvider } from '../auth/IdentityProvider';
import type { CoreServices } from '../createCoreServices';
import type { MediaStore } from '../media/createMediaStore';
import { runWithTimeout } from '../network/runWithTimeout';

// SCAFFOLD
export interface AccountService {
  signInWithProvider(provider: IdentityProvider): Promise<void>;
}

export function createAccountService(core: CoreServices, mediaStore: MediaStore): AccountService {
  return {
    async signInWithProvider(provider) {
      core.connectivity.assertOnline();
      const identity = await provider.requestIdentity();
      if (identity) await runWithTimeout(signInWithCredential(core.firebase.auth, identity.credential));
    },
  };
}
