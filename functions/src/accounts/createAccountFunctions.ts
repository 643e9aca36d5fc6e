import type { ContextGetter } from '../common/FunctionContext';

export function createAccountFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {};
}
