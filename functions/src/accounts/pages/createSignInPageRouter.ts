import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES, SIGN_IN_PAGE_PATH } from '@fantail/domain';
import type { Router } from 'express';
import type { ContextGetter, FunctionContext } from '../../common/FunctionContext';
import { createMessagePage } from '../../pages/createMessagePage';
import { html } from '../../pages/html';
import type { Page } from '../../pages/sendPage';
import { issueSignInCode } from '../signInCodes';
import type { EmailForm } from './createEmailFormPage';
import { createEmailLinkRouter } from './createEmailLinkRouter';

const CODE_STYLES = `
output { color: var(--primary); font-size: min(2.25rem, 12vw); font-weight: 800; letter-spacing: 0.06em; word-spacing: 0.2em; text-align: center; user-select: all; }
`;

function getSignInForm(oobCode: string): EmailForm {
  return {
    title: 'Sign in to Fantail',
    message: 'If Fantail is on this phone, open it to finish signing in.',
    introduction: html`<a class="button" href="fantail://sign-in?oobCode=${oobCode}">Open Fantail</a>`,
    formTitle: 'On another device?',
    formMessage: 'Confirm your address and we’ll show a code to type into the app.',
    submitLabel: 'Show my code',
  };
}

async function createCodePage(context: FunctionContext, email: string, uid: string): Promise<Page> {
  const code = await issueSignInCode(context, email, uid);
  const groupLength = SIGN_IN_CODE_LENGTH / 2;
  return createMessagePage(context.config, {
    title: 'Your sign-in code',
    message: `Type it into Fantail on your phone. It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
    styles: CODE_STYLES,
    content: html`<output class="card">${code.slice(0, groupLength)} ${code.slice(groupLength)}</output>
      <p class="secondary">Keep it to yourself. We’ll never ask you to send it to us.</p>`,
  });
}

export function createSignInPageRouter(getContext: ContextGetter): Router {
  return createEmailLinkRouter(getContext, {
    path: SIGN_IN_PAGE_PATH,
    getForm: getSignInForm,
    onVerified: createCodePage,
  });
}
