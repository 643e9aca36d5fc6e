import type { ContextGetter } from '../common/FunctionContext';

export function createPageFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {};
}
