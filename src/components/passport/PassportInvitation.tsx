import { useNavigation } from '@react-navigation/native';
import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { useUid } from '../../hooks/common/useSession';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/RowGroup';

/** The next step for a passport that has no visits yet. */
export function PassportInvitation() {
  const navigation = useNavigation();
  const { openSignIn } = useSignInPrompt();
  const isSignedIn = useUid() !== null;
  return (
    <RowGroup>
      <MenuRow
        title={isSignedIn ? 'Find your first place' : 'Sign in to start your passport'}
        subtitle="Check off places to fill in the map. Each national park earns a stamp."
        iconName="ribbon"
        onPress={isSignedIn ? () => navigation.navigate('Search') : openSignIn}
      />
    </RowGroup>
  );
}
