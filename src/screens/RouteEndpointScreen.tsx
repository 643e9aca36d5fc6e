import {
  findRoadAccess,
  getRouteDestination,
  type Coordinates,
  type RoutePlanSettings,
} from '@fantail/domain';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PlacePicker } from '../components/places/PlacePicker';
import { EndpointShortcuts } from '../components/routePlan/EndpointShortcuts';
import { useFeedback } from '../contexts/FeedbackContext';
import { useRoutePlanOptions } from '../hooks/routePlan/useRoutePlanOptions';
import type { ScreenProps } from '../navigation/types';
import { getRoadGraph } from '../services/routePlan/getRoadGraph';

export function RouteEndpointScreen({ navigation, route }: ScreenProps<'RouteEndpoint'>) {
  const { endpoint } = route.params;
  const { updateSettings } = useRoutePlanOptions();
  const { showToast } = useFeedback();

  function saveAndClose(changes: Partial<RoutePlanSettings>): void {
    updateSettings(changes);
    navigation.goBack();
  }

  function selectLocation({ name, lat, lng }: Coordinates & { name?: string }): void {
    const access = findRoadAccess(getRoadGraph(), { lat, lng });
    if (!access) {
      const message = `${name ?? 'Your position'} isn’t near New Zealand’s road network. Pick another place.`;
      return showToast({ message, isError: true });
    }
    const location = { name: name ?? `${access.node.name} area`, lat, lng };
    saveAndClose(endpoint === 'start' ? { start: location } : { endKind: 'location', end: location });
  }

  return (
    <Screen>
      <ScreenHeader title={endpoint === 'start' ? 'Start from' : 'Finish at'} backKind="close" />
      <PlacePicker
        onSelect={(place) => selectLocation(getRouteDestination(getRoadGraph(), place))}
        header={
          <EndpointShortcuts
            endpoint={endpoint}
            onSelectLocation={selectLocation}
            onSelectEndKind={(endKind) => saveAndClose({ endKind, end: null })}
          />
        }
      />
    </Screen>
  );
}
