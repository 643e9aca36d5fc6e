import type { ContextGetter } from '../common/FunctionContext';

export function createWeatherFunctions(getContext: ContextGetter): Record<string, unknown> {
  return {};
}
