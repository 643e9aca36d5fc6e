import type { ContextGetter } from '../common/FunctionContext';

export function createMediaFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {};
}
