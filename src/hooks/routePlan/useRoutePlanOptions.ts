import {
  createPlanStops,
  DEFAULT_ROUTE_PLAN_SETTINGS,
  getNewZealandDate,
  resolveRoutePlanOptions,
  type PlanStop,
  type RoutePlanOptions,
  type RoutePlanSettings,
} from '@fantail/domain';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getRoadGraph } from '../../services/routePlan/getRoadGraph';
import { getRoutePlanSettingsQuery } from '../../services/routePlan/routePlanSettingsQuery';
import { useCatalog } from '../catalog/useCatalog';
import { useCurrentTime } from '../common/useCurrentTime';
import { useErrorToast } from '../common/useErrorToast';
import { useUid } from '../common/useSession';
import { useStoredValue } from '../common/useStoredValue';
import { useListItems } from '../list/useListItems';

export interface RoutePlanInput {
  /** One stop for each place with a To Do item, including the stops that are left out. */
  stops: PlanStop[];
  options: RoutePlanOptions;
  today: string;
  isLoaded: boolean;
  updateSettings: (changes: Partial<RoutePlanSettings>) => void;
  setStopExcluded: (placeId: string, isExcluded: boolean) => void;
}

export function useRoutePlanOptions(): RoutePlanInput {
  const { queryStore, session } = useServices();
  const uid = useUid();
  const catalog = useCatalog();
  const { todoItems, isLoaded: isListLoaded } = useListItems();
  const settings = useStoredValue(uid === null ? null : getRoutePlanSettingsQuery(uid));
  const today = getNewZealandDate(useCurrentTime());
  const showError = useErrorToast();

  const stops = useMemo(() => createPlanStops(getRoadGraph(), todoItems, catalog), [todoItems, catalog]);
  const options = useMemo(
    () => resolveRoutePlanOptions(getRoadGraph(), settings ?? DEFAULT_ROUTE_PLAN_SETTINGS, stops, today),
    [settings, stops, today],
  );

  const { mutate: saveChanges } = useMutation({
    // Mutations in one scope run in order, so each starts from the result of the previous one.
    scope: { id: 'routePlanSettings' },
    async mutationFn(getChanges: (current: RoutePlanSettings) => Partial<RoutePlanSettings>) {
      const query = getRoutePlanSettingsQuery(session.requireUid());
      const current = (await queryStore.loadValue(query)) ?? options;
      await queryStore.saveValue(query, { ...current, ...getChanges(current) });
    },
    onError: showError,
  });

  return {
    stops,
    options,
    today,
    isLoaded: isListLoaded && settings !== undefined,
    updateSettings: (changes) => saveChanges(() => changes),
    setStopExcluded: (placeId, isExcluded) =>
      saveChanges(({ excludedPlaceIds }) => {
        const otherIds = excludedPlaceIds.filter((id) => id !== placeId);
        return { excludedPlaceIds: isExcluded ? [...otherIds, placeId] : otherIds };
      }),
  };
}
