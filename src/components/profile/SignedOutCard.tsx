import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSignInPrompt } from '../../hooks/auth/useSignInPrompt';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { BannerCard } from './BannerCard';

export function SignedOutCard() {
  const { openSignIn } = useSignInPrompt();
  return (
    <BannerCard illustrationId="aoraki-mount-cook" badge={<AppIcon />}>
      <AppText role="heading" variant="heading">
        Make Fantail yours
      </AppText>
      <AppText color="textSecondary">
        Keep a bucket list, collect park stamps and share your trip with the people back home.
      </AppText>
      <Button label="Sign in" onPress={openSignIn} style={styles.button} />
    </BannerCard>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.gap } });
