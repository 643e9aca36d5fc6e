import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { Skeleton } from '../components/common/Skeleton';
import { NewSpotForm } from '../components/findMyCar/NewSpotForm';
import { SavedSpot } from '../components/findMyCar/SavedSpot';
import { useCarSpot } from '../hooks/carSpot/useCarSpot';
import { useCarSpotActions } from '../hooks/carSpot/useCarSpotActions';

export function FindMyCarScreen() {
  const spot = useCarSpot();
  const actions = useCarSpotActions();
  return (
    <Screen>
      <ScreenHeader title="Find My Car" subtitle="Works without signal" />
      {spot === undefined && (
        <ScrollContent>
          <Skeleton heights={[340, 136, 50]} accessibilityLabel="Loading your spot" />
        </ScrollContent>
      )}
      {spot === null && <NewSpotForm actions={actions} />}
      {spot && <SavedSpot spot={spot} actions={actions} />}
    </Screen>
  );
}
