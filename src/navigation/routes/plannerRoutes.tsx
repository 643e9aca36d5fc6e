import { PassportScreen } from '../../screens/PassportScreen';
import { RouteEndpointScreen } from '../../screens/RouteEndpointScreen';
import { RouteMapScreen } from '../../screens/RouteMapScreen';
import { RoutePlanScreen } from '../../screens/RoutePlanScreen';
import { FORM_SCREEN_OPTIONS, PANNABLE_SCREEN_OPTIONS, Stack } from '../Stack';

export type PlannerRoutes = {
  RoutePlan: undefined;
  RouteEndpoint: { endpoint: 'start' | 'end' };
  RouteMap: undefined;
  Passport: undefined;
};

export const plannerScreens = (
  <>
    <Stack.Screen name="RoutePlan" getComponent={() => RoutePlanScreen} />
    <Stack.Screen
      name="RouteEndpoint"
      getComponent={() => RouteEndpointScreen}
      options={FORM_SCREEN_OPTIONS}
    />
    <Stack.Screen name="RouteMap" getComponent={() => RouteMapScreen} options={PANNABLE_SCREEN_OPTIONS} />
    <Stack.Screen name="Passport" getComponent={() => PassportScreen} />
  </>
);
