import {
  createPlanStops,
  getNewZealandDate,
  planRouteInSteps,
  resolveRoutePlanOptions,
  type ListItem,
} from '@fantail/domain';
import { CAR_SPOT_QUERY } from '../carSpot/carSpotSchemas';
import type { Services } from '../createServices';
import { getPostDraftQuery } from '../posts/postDrafts';
import { getRoadGraph } from '../routePlan/getRoadGraph';
import { getRoutePlanSettingsQuery } from '../routePlan/routePlanSettingsQuery';
import { runInTimeSlices } from '../routePlan/runInTimeSlices';

async function loadRoutePlan(services: Services, uid: string, items: ListItem[]): Promise<object | null> {
  const settings = await services.queryStore.loadValue(getRoutePlanSettingsQuery(uid));
  if (!settings) return null;
  const graph = getRoadGraph();
  const todoItems = items.filter((item) => item.state === 'todo' && !item.isRemoved);
  const stops = createPlanStops(graph, todoItems, services.catalog.store.getState().catalog);
  const options = resolveRoutePlanOptions(graph, settings, stops, getNewZealandDate(new Date()));
  const plan = await runInTimeSlices(planRouteInSteps(graph, stops, options));
  const days = plan.days.map(({ date, distanceKm, drivingMinutes, waypoints }) => ({
    date,
    distanceKm: Math.round(distanceKm),
    drivingMinutes,
    waypoints: waypoints.map(({ kind, stop, point, arrivalTime, stayMinutes }) => {
      const { name, lat, lng } = stop ?? point;
      return { kind, name, lat, lng, arrivalTime, stayMinutes };
    }),
  }));
  return { settings: options, days };
}

async function loadPostDrafts({ localStore, queryStore }: Services, uid: string): Promise<object[]> {
  const keyPrefix = getPostDraftQuery(uid, '').key;
  const draftKeys = (await localStore.listKeys()).filter((key) => key.startsWith(keyPrefix));
  const placeIds = draftKeys.map((key) => key.slice(keyPrefix.length));
  return Promise.all(
    placeIds.map(async (placeId) => ({
      placeId,
      ...(await queryStore.loadValue(getPostDraftQuery(uid, placeId))),
    })),
  );
}

/** Reads this device's copy of the list, and the user's data that exists only on this device. */
export async function loadDeviceData(services: Services, uid: string): Promise<Record<string, unknown>> {
  const listItems = await services.list.loadItems(uid);
  const unsentChanges = services.writeQueues.store
    .getState()
    .changes.filter((change) => change.uid === uid)
    .map(({ description, rejectionMessage, write }) => ({ description, rejectionMessage, write }));
  return {
    listItems,
    unsentChanges,
    postDrafts: await loadPostDrafts(services, uid),
    routePlan: await loadRoutePlan(services, uid, listItems),
    carSpot: await services.queryStore.loadValue(CAR_SPOT_QUERY),
  };
}
