import { onRequest } from 'firebase-functions/v2/https';
import type { ContextGetter } from '../common/FunctionContext';
import { createPagesApp } from './createPagesApp';

export function createPageFunctions(getContext: ContextGetter): Record<string, unknown> {
  return { servePages: onRequest({ invoker: 'public' }, createPagesApp(getContext)) };
}
