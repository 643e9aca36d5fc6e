import type { Request, RequestHandler } from 'express';
import type { ContextGetter, FunctionContext } from '../common/FunctionContext';
import { sendPage, type Page } from './sendPage';

/** Returns a route handler that sends the result of `getPage`, or the error page when `getPage` throws. */
export function createPageHandler(
  getContext: ContextGetter,
  getPage: (context: FunctionContext, request: Request) => Page | Promise<Page>,
): RequestHandler {
  async function handleRequest(...[request, response]: Parameters<RequestHandler>): Promise<void> {
    const context = getContext();
    sendPage(response, context.config, await getPage(context, request));
  }

  // Express 4 does not pass a rejected promise to its error handlers.
  return (request, response, next) => void handleRequest(request, response, next).catch(next);
}
