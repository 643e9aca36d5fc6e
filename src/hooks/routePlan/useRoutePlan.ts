import { planRouteInSteps, UnreachableEndpointError, type RoutePlan } from '@fantail/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { getRoadGraph } from '../../services/routePlan/getRoadGraph';
import { runInTimeSlices } from '../../services/routePlan/runInTimeSlices';
import type { RoutePlanInput } from './useRoutePlanOptions';

interface RoutePlanResult {
  /** The previous plan stays here while `isPlanning` is true. */
  plan: RoutePlan | undefined;
  isPlanning: boolean;
  hasFailed: boolean;
}

export function useRoutePlan({ stops, options, isLoaded }: RoutePlanInput): RoutePlanResult {
  const { crashReporter } = useServices();
  const { data, isFetching, error } = useQuery({
    queryKey: ['routePlan', options, stops],
    queryFn: ({ signal }) => runInTimeSlices(planRouteInSteps(getRoadGraph(), stops, options), signal),
    enabled: isLoaded,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(() => {
    if (error && !(error instanceof UnreachableEndpointError)) crashReporter.recordError(error);
  }, [error, crashReporter]);

  return { plan: data, isPlanning: isFetching, hasFailed: error !== null };
}
