import { useNavigation } from '@react-navigation/native';
import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { useTrips } from '../../hooks/trips/useTrips';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { IllustrationStack } from '../places/IllustrationStack';
import { PastTripRow } from './PastTripRow';
import { PendingStopNotice } from './PendingStopNotice';

const SIGN_IN_PROMPT = { title: 'Sign in to start a trip', message: 'Your followers won’t need an account.' };

export function NoActiveTrip() {
  const navigation = useNavigation();
  const { navigateSignedIn } = useSignInPrompt();
  const { trips, isMissing } = useTrips();
  const [latestTrip] = trips;
  return (
    <ScrollContent>
      <PendingStopNotice />
      {isMissing && (
        <Notice
          iconName="cloud-offline"
          title="Your trips aren’t on this phone yet"
          message="If you’re already sharing one, it will appear once there’s signal."
        />
      )}
      <EmptyState
        picture={
          <IllustrationStack
            illustrationIds={['milford-sound', 'abel-tasman-national-park', 'lake-tekapo']}
          />
        }
        title="Let family follow along"
        message="Send one private link. Family and friends see your places, photos and updates, with no app or account."
      >
        <Button
          label="Start a trip"
          iconName="paper-plane"
          onPress={() => navigateSignedIn('StartTrip', undefined, SIGN_IN_PROMPT)}
        />
      </EmptyState>
      {latestTrip && (
        <>
          <SectionHeader
            title="Your last trip"
            iconName="time"
            action={{ label: 'See all', onPress: () => navigation.navigate('PastTrips') }}
          />
          <PastTripRow trip={latestTrip} />
        </>
      )}
    </ScrollContent>
  );
}
