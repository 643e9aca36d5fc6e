import { DEFAULT_DISPLAY_NAME, formatNewZealandDate } from '@fantail/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useProfile } from '../../hooks/accounts/useProfile';
import { usePlace } from '../../hooks/catalog/useCatalog';
import { useIllustrationId } from '../../hooks/catalog/useIllustrationId';
import { useListItems } from '../../hooks/list/useListItems';
import { preventLineBreaks } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { PillButton } from '../common/PillButton';
import { SuspensionNotice } from '../posts/SuspensionNotice';
import { BannerCard } from './BannerCard';
import { ProfilePlaceholder } from './ProfilePlaceholder';

/** Shows the user under the illustration of the place they checked off last. */
export function ProfileCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useProfile();
  const [lastDoneItem] = useListItems().doneItems;
  const illustrationId = useIllustrationId(usePlace(lastDoneItem?.placeId));
  if (!profile) return <ProfilePlaceholder />;

  return (
    <>
      <BannerCard
        illustrationId={illustrationId}
        badge={
          <View style={styles.avatarRing}>
            <Avatar
              name={profile.displayName}
              url={profile.avatarUrl}
              localPath={profile.pendingAvatarPath}
              size={80}
            />
          </View>
        }
        action={
          <PillButton
            label="Edit profile"
            iconName="pencil"
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      >
        <AppText role="heading" variant="heading">
          {profile.displayName}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          Exploring since {preventLineBreaks(formatNewZealandDate(profile.createdAt))}
        </AppText>
        {profile.role === 'editor' && (
          <Pill label="Editor" iconName="create" tone="violet" style={styles.role} />
        )}
      </BannerCard>
      {profile.isSuspended && <SuspensionNotice />}
      {profile.displayName === DEFAULT_DISPLAY_NAME && (
        <Notice
          tone="info"
          iconName="happy"
          title="What should we call you?"
          message={`Your posts and trips say “${DEFAULT_DISPLAY_NAME}” until you add a name in Edit profile.`}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatarRing: { marginLeft: -4, padding: 4, borderRadius: RADII.pill, backgroundColor: colors.surface },
  role: { marginTop: 6 },
}));
