import { GET_WEATHER } from '@fantail/domain';
import { createCallable } from '../common/createCallable';
import type { ContextGetter } from '../common/FunctionContext';
import { getWeather } from './getWeather';

export function createWeatherFunctions(getContext: ContextGetter): Record<string, unknown> {
  return { [GET_WEATHER.name]: createCallable(getContext, GET_WEATHER, getWeather) };
}
