import { createRoutePlanGpx } from '@fantail/domain';
import { useState } from 'react';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import type { PlanOptionName } from '../components/routePlan/describePlanOptions';
import { PlanItinerary } from '../components/routePlan/PlanItinerary';
import { PlanOptionSheets, type PlanSheetName } from '../components/routePlan/PlanOptionSheets';
import { PlanPlaceholder } from '../components/routePlan/PlanPlaceholder';
import { formatPlanSummary } from '../components/routePlan/planText';
import { useShareGpx } from '../hooks/export/useShareGpx';
import { useRoutePlan } from '../hooks/routePlan/useRoutePlan';
import { useRoutePlanOptions } from '../hooks/routePlan/useRoutePlanOptions';
import type { ScreenProps } from '../navigation/types';

export function RoutePlanScreen({ navigation }: ScreenProps<'RoutePlan'>) {
  const input = useRoutePlanOptions();
  const { plan, isPlanning, hasFailed } = useRoutePlan(input);
  const shareGpx = useShareGpx();
  const [openSheetName, setOpenSheetName] = useState<PlanSheetName | null>(null);
  const hasRoute = plan !== undefined && plan.stops.length > 0;

  function editOption(name: PlanOptionName): void {
    if (name !== 'start' && name !== 'end') return setOpenSheetName(name);
    setOpenSheetName(null);
    navigation.navigate('RouteEndpoint', { endpoint: name });
  }

  function sharePlan(): void {
    setOpenSheetName(null);
    if (plan) shareGpx('fantail-route-plan.gpx', createRoutePlanGpx(plan));
  }

  return (
    <Screen>
      <ScreenHeader
        title="Route plan"
        subtitle={hasRoute ? formatPlanSummary(plan) : 'Your list as a road trip'}
        trailing={
          <IconButton
            iconName="options-outline"
            accessibilityLabel="Plan options"
            onPress={() => setOpenSheetName('menu')}
          />
        }
      />
      {hasRoute ? (
        <PlanItinerary
          plan={plan}
          input={input}
          isPlanning={isPlanning}
          onEditOption={editOption}
          onShareGpx={sharePlan}
        />
      ) : (
        <ScrollContent>
          <PlanPlaceholder plan={isPlanning ? undefined : plan} input={input} hasFailed={hasFailed} />
        </ScrollContent>
      )}
      <PlanOptionSheets
        input={input}
        openSheetName={openSheetName}
        onEditOption={editOption}
        onShareGpx={hasRoute ? sharePlan : undefined}
        onClose={() => setOpenSheetName(null)}
      />
    </Screen>
  );
}
