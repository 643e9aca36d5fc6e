import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StartTripForm } from '../components/trip/StartTripForm';

export function StartTripScreen() {
  return (
    <Screen>
      <ScreenHeader title="Start a trip" subtitle="One link for everyone at home" backKind="close" />
      <StartTripForm />
    </Screen>
  );
}
