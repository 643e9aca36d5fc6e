import type { ContextGetter } from '../common/FunctionContext';

export function createTripFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {};
}
