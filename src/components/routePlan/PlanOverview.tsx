import { formatCalendarDate, type RoutePlan } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import type { RoutePlanInput } from '../../hooks/routePlan/useRoutePlanOptions';
import { formatCount } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { PillButton } from '../common/PillButton';
import { describePlanOptions, type PlanOptionName } from './describePlanOptions';
import { PlanMap } from './PlanMap';

export interface PlanOverviewProps {
  plan: RoutePlan;
  input: RoutePlanInput;
  isPlanning: boolean;
  onEditOption: (name: PlanOptionName) => void;
}

export function PlanOverview({ plan, input, isPlanning, onEditOption }: PlanOverviewProps) {
  const navigation = useNavigation();
  const { options, today, updateSettings } = input;

  function restartFromToday(): void {
    updateSettings({ startDate: today });
    onEditOption('start');
  }

  return (
    <View style={styles.overview}>
      <View>
        <PlanMap plan={plan} style={styles.map} />
        {isPlanning && <Pill label="Updating…" tone="overlay" style={styles.status} />}
        <IconButton
          iconName="expand"
          accessibilityLabel="Open the full map"
          variant="floating"
          size={34}
          onPress={() => navigation.navigate('RouteMap')}
          style={styles.expandButton}
        />
      </View>
      <View style={styles.chips}>
        <ChipRow>
          {describePlanOptions(options).map(({ name, title, value, iconName }) => (
            <Chip
              key={name}
              label={value}
              accessibilityLabel={`${title}: ${value}`}
              iconName={iconName}
              onPress={() => onEditOption(name)}
            />
          ))}
        </ChipRow>
      </View>
      <AppText variant="secondary" color="textSecondary" isCentered maxFontSizeMultiplier={1.5}>
        Estimated times ignore closures and traffic.
      </AppText>
      {options.startDate < today && (
        <Notice
          tone="info"
          iconName="calendar"
          title={`This plan began on ${formatCalendarDate(options.startDate)}`}
          message="Plan what’s left from wherever you are now."
        >
          <PillButton
            label="Plan from today"
            tone="surface"
            trailingIconName="chevron-forward"
            onPress={restartFromToday}
            style={styles.noticeButton}
          />
        </Notice>
      )}
      {plan.unreachableStops.length > 0 && (
        <Notice
          message={`${formatCount(plan.unreachableStops.length, 'place')} on your list can’t be reached by road or ferry. See the end of this plan.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 8, paddingBottom: 10 },
  map: { height: 220, borderRadius: RADII.card },
  status: { position: 'absolute', top: 10, right: 10 },
  expandButton: { position: 'absolute', top: 4, left: 4 },
  chips: { marginHorizontal: -SPACING.gutter, marginBottom: -4 },
  noticeButton: { alignSelf: 'flex-start', marginBottom: -8 },
});
