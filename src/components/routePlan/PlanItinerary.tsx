import type { PlanStop } from '@fantail/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useApplyPlanOrder } from '../../hooks/routePlan/useApplyPlanOrder';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { Notice } from '../common/Notice';
import { DayCard } from './DayCard';
import { OmittedStops } from './OmittedStops';
import { PlanOverview, type PlanOverviewProps } from './PlanOverview';
import { StopSheet } from './StopSheet';

interface PlanItineraryProps extends PlanOverviewProps {
  onShareGpx: () => void;
}

export function PlanItinerary({ onShareGpx, ...overviewProps }: PlanItineraryProps) {
  const { plan, input, isPlanning } = overviewProps;
  const applyPlanOrder = useApplyPlanOrder(plan);
  const [selection, setSelection] = useState<{ stop: PlanStop; isOpen: boolean } | null>(null);

  return (
    <>
      <CardList
        data={plan.days}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day, index }) => (
          <DayCard
            day={day}
            dayNumber={index + 1}
            stops={plan.stops}
            onSelectStop={(stop) => setSelection({ stop, isOpen: true })}
          />
        )}
        ListHeaderComponent={<PlanOverview {...overviewProps} />}
        ListFooterComponent={
          <View style={styles.footer}>
            <Notice
              tone="neutral"
              iconName="information-circle"
              message="This plan doesn’t know opening hours or sailing times. Check road conditions, and book ferries and beds before you go."
            />
            <OmittedStops plan={plan} input={input} />
          </View>
        }
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        {applyPlanOrder ? (
          <Button
            label="Use this order in My List"
            iconName="swap-vertical"
            isDisabled={isPlanning}
            onPress={applyPlanOrder}
          />
        ) : (
          <Button
            label="Share as GPX"
            iconName="share-outline"
            variant="tinted"
            isDisabled={isPlanning}
            onPress={onShareGpx}
          />
        )}
      </BottomBar>
      {selection && (
        <StopSheet
          {...selection}
          onClose={() => setSelection({ ...selection, isOpen: false })}
          onExcludedChange={input.setStopExcluded}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.section },
  footer: { gap: SPACING.gap, paddingTop: SPACING.gap },
});
