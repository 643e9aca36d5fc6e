import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PlanMap } from '../components/routePlan/PlanMap';
import { formatPlanSummary } from '../components/routePlan/planText';
import { useRoutePlan } from '../hooks/routePlan/useRoutePlan';
import { useRoutePlanOptions } from '../hooks/routePlan/useRoutePlanOptions';

/** Opens above Route plan, whose result it shares. */
export function RouteMapScreen() {
  const { plan } = useRoutePlan(useRoutePlanOptions());
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title="Route map" subtitle={plan && formatPlanSummary(plan)} />
      {plan && <PlanMap plan={plan} isInteractive bottomInset={insets.bottom} style={styles.fill} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
