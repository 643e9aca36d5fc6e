import { FUNCTIONS_REGION } from '@fantail/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/v2/options';
import { createAccountFunctions } from './accounts/createAccountFunctions';
import type { FunctionContext, ServerAdapters } from './common/FunctionContext';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createEditorFunctions } from './editor/createEditorFunctions';
import { createMediaFunctions } from './media/createMediaFunctions';
import { createPageFunctions } from './pages/createPageFunctions';
import { createPostFunctions } from './posts/createPostFunctions';
import { createTripFunctions } from './trips/createTripFunctions';
import { createWeatherFunctions } from './weather/createWeatherFunctions';

/** Bounds the cost of a flood of requests. The limits apply to each function separately. */
const SCALING_OPTIONS = { maxInstances: 10, concurrency: 20 };

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(
  createAdapters: () => ServerAdapters,
  secrets: GlobalOptions['secrets'] = [],
): Record<string, unknown> {
  setGlobalOptions({ region: FUNCTIONS_REGION, secrets, ...SCALING_OPTIONS });
  const app = initializeApp();

  let context: FunctionContext | undefined;
  function getContext(): FunctionContext {
    context ??= {
      ...createAdapters(),
      auth: getAuth(app),
      firestore: getFirestore(app),
      getNow: () => new Date(),
    };
    return context;
  }

  return {
    ...createAccountFunctions(getContext),
    ...createDeletionFunctions(getContext),
    ...createEditorFunctions(getContext),
    ...createMediaFunctions(getContext),
    ...createPageFunctions(getContext),
    ...createPostFunctions(getContext),
    ...createTripFunctions(getContext),
    ...createWeatherFunctions(getContext),
  };
}
