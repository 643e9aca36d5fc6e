import { getPlannedItemIds, type RoutePlan } from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';
import { useHaptics } from '../common/useHaptics';
import { useListItems } from '../list/useListItems';

/** Returns a function that gives My List the plan's order, or null when it already has that order. */
export function useApplyPlanOrder(plan: RoutePlan): (() => void) | null {
  const { list } = useServices();
  const { todoItems } = useListItems();
  const { showToast } = useFeedback();
  const showError = useErrorToast();
  const playHaptic = useHaptics();
  const currentIds = todoItems.map((item) => item.id);
  const plannedIds = getPlannedItemIds(plan, todoItems);

  async function applyPlanOrder(): Promise<void> {
    playHaptic('selection');
    await list.reorderItems(plannedIds);
    showToast({
      message: 'My List now follows this route',
      action: { label: 'Undo', onPress: () => void list.reorderItems(currentIds).catch(showError) },
    });
  }

  const isApplied = plannedIds.every((id, index) => id === currentIds[index]);
  return isApplied ? null : () => void applyPlanOrder().catch(showError);
}
