import { Router, urlencoded } from 'express';
import { HttpsError } from 'firebase-functions/v2/https';
import type { ContextGetter, FunctionContext } from '../../common/FunctionContext';
import { runRateLimitedTransaction, type RateLimit } from '../../common/rateLimit';
import { createMessagePage } from '../../pages/createMessagePage';
import { createPageHandler } from '../../pages/createPageHandler';
import { html } from '../../pages/html';
import type { Page } from '../../pages/sendPage';
import { deleteUser } from '../deleteAccount';
import { sendEmailLink } from '../identityToolkit';
import { createEmailFormPage, submitEmailForm, type EmailForm } from './createEmailFormPage';
import { createEmailLinkRouter } from './createEmailLinkRouter';

const REQUEST_PATH = '/delete-account';
const CONFIRMATION_PATH = '/delete-account/confirm';
const ILLUSTRATION_ID = 'cape-reinga';
/** Anyone can submit the form, and each message uses the project's quota of sign-in e-mails. */
const LINK_RATE_LIMIT: RateLimit = { name: 'deletionLinks', maxCount: 3, windowMs: 3_600_000 };

const CONSEQUENCE_MESSAGE =
  'This removes your sign-in, profile, list, posts, reports, trips and photos for good. We keep only the account’s random identifier and the time of deletion.';

const REQUEST_FORM: EmailForm = {
  title: 'Delete your Fantail account',
  message: CONSEQUENCE_MESSAGE,
  illustrationId: ILLUSTRATION_ID,
  introduction: html`<section class="card">
    <h2>In the app</h2>
    <p class="secondary">Open Profile, then tap Delete account.</p>
  </section>`,
  formTitle: 'Without the app',
  formMessage:
    'We’ll email you a link to confirm. If you used Apple’s Hide My Email, enter the address Apple made for Fantail.',
  submitLabel: 'Email me a link',
};

const CONFIRMATION_FORM: EmailForm = {
  title: 'Delete your account?',
  message: CONSEQUENCE_MESSAGE,
  illustrationId: ILLUSTRATION_ID,
  formTitle: 'This can’t be undone',
  formMessage: 'Enter your address again to confirm. To keep your account, close this page.',
  submitLabel: 'Delete my account',
};

/** Counts one link for `uid`. Resolves with false when `LINK_RATE_LIMIT` is reached. */
async function reserveLink(context: FunctionContext, uid: string): Promise<boolean> {
  try {
    await runRateLimitedTransaction(context, LINK_RATE_LIMIT, uid, async (_transaction, recordUsage) =>
      recordUsage(),
    );
    return true;
  } catch (error) {
    if (error instanceof HttpsError) return false;
    throw error;
  }
}

/** The page is the same for every address, so that it does not reveal who has an account. */
async function sendConfirmationLink(context: FunctionContext, email: string): Promise<Page> {
  const { auth, config } = context;
  const [user] = (await auth.getUsers([{ email }])).users;
  if (user && (await reserveLink(context, user.uid))) await sendEmailLink(config, email, CONFIRMATION_PATH);
  return createMessagePage(config, {
    title: 'Check your inbox',
    message: `If ${email} has a Fantail account, we’ve sent it a sign-in email. Open its link to confirm. Nothing is deleted until you do.`,
    illustrationId: ILLUSTRATION_ID,
  });
}

async function confirmDeletion(context: FunctionContext, email: string, uid: string): Promise<Page> {
  await deleteUser(context, uid);
  return createMessagePage(context.config, {
    title: 'Your account has been deleted',
    message: `The account for ${email} is gone. Your posts and photos can take a few minutes to disappear. Uninstall Fantail to remove any copy on your phone. If you signed in with Apple, also remove Fantail in your Apple Account settings.`,
    illustrationId: ILLUSTRATION_ID,
  });
}

/** Serves the pages on which a user deletes their account without the app. */
export function createDeletionPageRouter(getContext: ContextGetter): Router {
  const showRequestForm = createPageHandler(getContext, ({ config }) =>
    createEmailFormPage(config, REQUEST_FORM),
  );
  const submitRequestForm = createPageHandler(getContext, (context, request) =>
    submitEmailForm(context.config, request, REQUEST_FORM, (email) => sendConfirmationLink(context, email)),
  );
  return Router()
    .get(REQUEST_PATH, showRequestForm)
    .post(REQUEST_PATH, urlencoded({ extended: false }), submitRequestForm)
    .use(
      createEmailLinkRouter(getContext, {
        path: CONFIRMATION_PATH,
        getForm: () => CONFIRMATION_FORM,
        onVerified: confirmDeletion,
      }),
    );
}
