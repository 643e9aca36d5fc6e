import type { ContextGetter } from '../common/FunctionContext';

export function createEditorFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {};
}
