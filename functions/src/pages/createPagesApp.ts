import { DEFAULT_ILLUSTRATION_ID } from '@fantail/domain';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { error as logError } from 'firebase-functions/logger';
import { createDeletionPageRouter } from '../accounts/pages/createDeletionPageRouter';
import { createLegalPageRouter } from '../accounts/pages/createLegalPageRouter';
import { createSignInPageRouter } from '../accounts/pages/createSignInPageRouter';
import type { ContextGetter } from '../common/FunctionContext';
import { createTripPageRouter } from '../trips/page/createTripPageRouter';
import { createAppLinkRouter } from './createAppLinkRouter';
import { createMessagePage } from './createMessagePage';
import { createPageHandler } from './createPageHandler';
import { sendPage } from './sendPage';

const NOT_FOUND_MESSAGE = {
  statusCode: 404,
  title: 'Page not found',
  message: 'This track doesn’t lead anywhere. Check that you copied the whole link.',
  illustrationId: 'cape-reinga',
};

const SERVER_ERROR_MESSAGE = {
  statusCode: 500,
  title: 'Something went wrong',
  message: 'We couldn’t load this page. Please try again in a moment.',
};

/** Returns the application that serves every public page from one origin. */
export function createPagesApp(getContext: ContextGetter): Express {
  const handleError: ErrorRequestHandler = (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    logError('A public page failed', error);
    const { config } = getContext();
    sendPage(response, config, createMessagePage(config, SERVER_ERROR_MESSAGE));
  };

  return express()
    .disable('x-powered-by')
    .use('/assets', (request, response, next) =>
      express.static(getContext().config.assetsDirectory, { maxAge: '7d', redirect: false })(
        request,
        response,
        next,
      ),
    )
    .get('/assets/illustrations/category-:slug.webp', (_request, response) =>
      response.sendFile(`illustrations/${DEFAULT_ILLUSTRATION_ID}.webp`, {
        root: getContext().config.assetsDirectory,
      }),
    )
    .use(createAppLinkRouter(getContext))
    .use(createSignInPageRouter(getContext))
    .use(createDeletionPageRouter(getContext))
    .use(createLegalPageRouter(getContext))
    .use(createTripPageRouter(getContext))
    .use(createPageHandler(getContext, ({ config }) => createMessagePage(config, NOT_FOUND_MESSAGE)))
    .use(handleError);
}
