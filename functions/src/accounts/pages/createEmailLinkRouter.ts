import { parseSignInInput } from '@fantail/domain';
import { Router, urlencoded } from 'express';
import type { ContextGetter, FunctionContext } from '../../common/FunctionContext';
import { createMessagePage } from '../../pages/createMessagePage';
import { createPageHandler } from '../../pages/createPageHandler';
import type { Page } from '../../pages/sendPage';
import { consumeEmailLink } from '../identityToolkit';
import { createEmailFormPage, submitEmailForm, type EmailForm } from './createEmailFormPage';

const INCOMPLETE_LINK_MESSAGE = {
  statusCode: 400,
  title: 'This link is incomplete',
  message: 'Open the link straight from the email, or copy all of it.',
};

interface EmailLinkRoute {
  path: string;
  getForm(oobCode: string): EmailForm;
  /** Runs once the link has proved that the visitor owns `email`. */
  onVerified(context: FunctionContext, email: string, uid: string): Promise<Page>;
}

/** Serves the page that an e-mail link leads to. Mail scanners follow links, so only a POST consumes the link. */
export function createEmailLinkRouter(getContext: ContextGetter, route: EmailLinkRoute): Router {
  const handleRequest = createPageHandler(getContext, (context, request) => {
    const { config } = context;
    const link = parseSignInInput(request.url);
    if (link?.type !== 'link') return createMessagePage(config, INCOMPLETE_LINK_MESSAGE);
    const form = route.getForm(link.oobCode);
    if (request.method !== 'POST') return createEmailFormPage(config, form);
    return submitEmailForm(config, request, form, async (email) =>
      route.onVerified(context, email, await consumeEmailLink(config, email, link.oobCode)),
    );
  });

  return Router()
    .get(route.path, handleRequest)
    .post(route.path, urlencoded({ extended: false }), handleRequest);
}
