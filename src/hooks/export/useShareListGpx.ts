import { createListGpx, createPlanStops } from '@fantail/domain';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useListStore } from '../../contexts/ListContext';
import { getRoadGraph } from '../../services/routePlan/getRoadGraph';
import { formatCount } from '../../utils/formatters';
import { useCatalog } from '../catalog/useCatalog';
import { useShareGpx } from './useShareGpx';

export function useShareListGpx(): () => void {
  const listStore = useListStore();
  const catalog = useCatalog();
  const { showToast } = useFeedback();
  const shareGpx = useShareGpx();

  return () => {
    const { items } = listStore.getState();
    const stops = createPlanStops(getRoadGraph(), items, catalog);
    const omittedCount = items.filter((item) => !catalog.placesById.has(item.placeId)).length;
    if (omittedCount > 0)
      showToast({ message: `Left out ${formatCount(omittedCount, 'item')} no longer in the guide` });
    if (stops.length > 0) shareGpx('fantail-list.gpx', createListGpx(stops));
  };
}
