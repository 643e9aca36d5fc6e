import { emailField } from '@fantail/domain';
import type { Request } from 'express';
import { ValidationError } from 'yup';
import type { ServerConfig } from '../../common/FunctionContext';
import { createMessagePage } from '../../pages/createMessagePage';
import { html, type Html } from '../../pages/html';
import type { Page } from '../../pages/sendPage';
import { IdentityToolkitError } from '../identityToolkit';

const FORM_STYLES = `
label { font-size: 0.875rem; font-weight: 700; }
input {
  display: block; width: 100%; min-height: 50px; margin-top: 6px; padding: 10px 14px; border: 1.5px solid var(--border);
  border-radius: 15px; background: var(--input); color: var(--text); font-family: inherit; font-size: 1rem; font-weight: 500;
}
input:focus-visible { outline-offset: -2px; }
input[aria-invalid='true'] { border-color: var(--error); outline-color: var(--error); }
#email-error { color: var(--error); font-size: 0.875rem; }
`;

const ADDRESS_MISMATCH_MESSAGE = 'That isn’t the address this link was sent to';

/** By Identity Toolkit error code. */
const REFUSAL_MESSAGES: Record<string, { title: string; message: string }> = {
  EXPIRED_OOB_CODE: {
    title: 'This link has expired',
    message: 'Go back to where you started and ask for a new one.',
  },
  INVALID_OOB_CODE: {
    title: 'This link has already been used',
    message: 'Each link works once. Go back to where you started and ask for a new one.',
  },
  USER_DISABLED: {
    title: 'This account has been disabled',
    message: 'Contact us if you think that’s a mistake.',
  },
};

/** A page with a form that posts an e-mail address to the page's own URL. */
export interface EmailForm {
  title: string;
  message: string;
  illustrationId?: string;
  /** Precedes the form. */
  introduction?: Html;
  formTitle: string;
  formMessage: string;
  submitLabel: string;
}

export function createEmailFormPage(
  config: ServerConfig,
  { introduction, formTitle, formMessage, submitLabel, ...page }: EmailForm,
  refusal?: { typedEmail: string; message: string },
): Page {
  return createMessagePage(config, {
    ...page,
    statusCode: refusal ? 400 : 200,
    styles: FORM_STYLES,
    content: html`${introduction}
      <form class="card" method="post" novalidate>
        <h2>${formTitle}</h2>
        <p class="secondary">${formMessage}</p>
        <label
          >Email address
          <input
            name="email"
            type="email"
            autocomplete="email"
            required
            value="${refusal?.typedEmail}"
            ${refusal && html`aria-invalid="true" aria-describedby="email-error" autofocus`}
          />
        </label>
        ${refusal && html`<p id="email-error" role="alert">${refusal.message}</p>`}
        <button class="button tinted">${submitLabel}</button>
      </form>`,
  });
}

/** Passes the posted address to `submitEmail`, and converts an invalid address or a refused link to a page. */
export async function submitEmailForm(
  config: ServerConfig,
  request: Request,
  form: EmailForm,
  submitEmail: (email: string) => Promise<Page>,
): Promise<Page> {
  const postedValue: unknown = request.body?.email;
  const typedEmail = typeof postedValue === 'string' ? postedValue : '';
  try {
    return await submitEmail(emailField.validateSync(typedEmail));
  } catch (error) {
    if (ValidationError.isError(error) && !error.path)
      return createEmailFormPage(config, form, { typedEmail, message: error.message });
    if (!(error instanceof IdentityToolkitError)) throw error;
    if (error.message === 'INVALID_EMAIL')
      return createEmailFormPage(config, form, { typedEmail, message: ADDRESS_MISMATCH_MESSAGE });
    const refusalMessage = REFUSAL_MESSAGES[error.message];
    if (!refusalMessage) throw error;
    return createMessagePage(config, { ...refusalMessage, statusCode: 410 });
  }
}
