import { NOT_SHARED_TEXT } from '@fantail/domain';
import { Router, type Request } from 'express';
import type { ContextGetter, FunctionContext } from '../../common/FunctionContext';
import { createMessagePage } from '../../pages/createMessagePage';
import { createPageHandler } from '../../pages/createPageHandler';
import type { Page } from '../../pages/sendPage';
import { readSharedTrip } from '../readSharedTrip';
import { renderTripPage } from './renderTripPage';

const NOT_SHARED_MESSAGE = { ...NOT_SHARED_TEXT, statusCode: 404, illustrationId: 'kaiteriteri' };

async function getTripPage(context: FunctionContext, { params, query }: Request): Promise<Page> {
  const cursor = typeof query.before === 'string' ? query.before : null;
  const trip = await readSharedTrip(context, { token: params.token ?? '', cursor });
  return trip
    ? renderTripPage(context, trip, cursor === null)
    : createMessagePage(context.config, NOT_SHARED_MESSAGE);
}

export function createTripPageRouter(getContext: ContextGetter): Router {
  return Router().get('/t/:token', createPageHandler(getContext, getTripPage));
}
