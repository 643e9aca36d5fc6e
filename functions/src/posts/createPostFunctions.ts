import type { ContextGetter } from '../common/FunctionContext';

export function createPostFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {};
}
