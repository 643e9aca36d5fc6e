import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { AccountMenu } from '../components/profile/AccountMenu';
import { CommunityMenu } from '../components/profile/CommunityMenu';
import { ProfileCard } from '../components/profile/ProfileCard';
import { ProfileStatistics } from '../components/profile/ProfileStatistics';
import { SettingsMenu } from '../components/profile/SettingsMenu';
import { SignedOutCard } from '../components/profile/SignedOutCard';
import { TravelMenu } from '../components/profile/TravelMenu';
import { useUid } from '../hooks/common/useSession';

export function ProfileScreen() {
  const uid = useUid();
  const isSignedIn = uid !== null;
  return (
    <Screen>
      <ScreenHeader title="Profile" subtitle="Your travels and settings" iconName="person" />
      <ScrollContent key={uid}>
        {isSignedIn ? <ProfileCard /> : <SignedOutCard />}
        {isSignedIn && <ProfileStatistics />}
        <TravelMenu />
        {isSignedIn && <CommunityMenu />}
        <SettingsMenu />
        {isSignedIn && <AccountMenu />}
      </ScrollContent>
    </Screen>
  );
}
