import { DEFAULT_ROUTE_PLAN_SETTINGS, type RoutePlan } from '@fantail/domain';
import type { RoutePlanInput } from '../../hooks/routePlan/useRoutePlanOptions';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { ExplorePlacesButton } from '../places/ExplorePlacesButton';
import { IllustrationStack } from '../places/IllustrationStack';
import { OmittedStops } from './OmittedStops';

interface PlanPlaceholderProps {
  plan: RoutePlan | undefined;
  input: RoutePlanInput;
  hasFailed: boolean;
}

/** The failed, loading and empty states of the route plan. */
export function PlanPlaceholder({ plan, input, hasFailed }: PlanPlaceholderProps) {
  if (hasFailed) {
    return (
      <EmptyState
        iconName="map"
        tone="error"
        title="Couldn’t plan this route"
        message="Its start or finish may be too far from a road. Your list hasn’t changed."
      >
        <Button label="Start a new plan" onPress={() => input.updateSettings(DEFAULT_ROUTE_PLAN_SETTINGS)} />
      </EmptyState>
    );
  }
  if (!plan) return <Skeleton accessibilityLabel="Planning your route" heights={[220, 38, 270, 270]} />;

  return (
    <>
      <EmptyState
        picture={<IllustrationStack illustrationIds={['lake-tekapo', 'milford-sound', 'cape-reinga']} />}
        title="No stops to plan yet"
        message={
          input.stops.length === 0
            ? 'Add places to your To Do list and we’ll put them in the best order, day by day.'
            : 'Every place on your To Do list is left out of this plan. See why below.'
        }
      >
        <ExplorePlacesButton />
      </EmptyState>
      <OmittedStops plan={plan} input={input} />
    </>
  );
}
