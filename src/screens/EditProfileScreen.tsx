import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { ProfileForm } from '../components/profile/ProfileForm';
import { ProfilePlaceholder } from '../components/profile/ProfilePlaceholder';
import { SignedOutCard } from '../components/profile/SignedOutCard';
import { useProfile } from '../hooks/accounts/useProfile';
import { useUid } from '../hooks/common/useSession';

export function EditProfileScreen() {
  const profile = useProfile();
  const isSignedIn = useUid() !== null;
  return (
    <Screen>
      <ScreenHeader title="Edit profile" subtitle="How other travellers see you" backKind="close" />
      {profile && <ProfileForm profile={profile} />}
      {!profile && <ScrollContent>{isSignedIn ? <ProfilePlaceholder /> : <SignedOutCard />}</ScrollContent>}
    </Screen>
  );
}
