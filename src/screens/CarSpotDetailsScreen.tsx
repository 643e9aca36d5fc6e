import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { CarSpotDetailsForm } from '../components/findMyCar/CarSpotDetailsForm';
import { useCarSpot } from '../hooks/carSpot/useCarSpot';

export function CarSpotDetailsScreen() {
  const spot = useCarSpot();
  return (
    <Screen>
      <ScreenHeader title="Your spot" subtitle="The saved position stays the same" backKind="close" />
      {/* An Undo can restore another spot while this screen is open. */}
      {spot && <CarSpotDetailsForm key={spot.savedAt} spot={spot} />}
    </Screen>
  );
}
