import type { Profile } from '@fantail/domain';
import { ActivityIndicator, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { usePhotoInput } from '../../hooks/photos/usePhotoInput';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { IconButton } from '../common/IconButton';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';

interface AvatarFieldProps {
  profile: Profile;
  /** Receives the path of the new photo, or null when the photo is removed. */
  onChange: (photoPath: string | null) => void;
}

export function AvatarField({ profile, onChange }: AvatarFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { id, displayName, avatarUrl, pendingAvatarPath } = profile;
  const photoInput = usePhotoInput({
    directory: `users/${id}/avatar`,
    maxCount: 1,
    onAdd: ([path]) => onChange(path ?? null),
  });

  return (
    <Card>
      <View style={styles.avatar}>
        <Avatar name={displayName} url={avatarUrl} localPath={pendingAvatarPath} size={120} />
        {photoInput.isProcessing && (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label="Adding photo"
            color={colors.onAccent}
            style={styles.progress}
          />
        )}
        {(avatarUrl !== null || pendingAvatarPath !== null) && (
          <IconButton
            iconName="close"
            accessibilityLabel="Remove photo"
            size={32}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        )}
      </View>
      <PhotoSourceButtons photoInput={photoInput} />
      {photoInput.errorMessages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { alignSelf: 'center', marginVertical: 8 },
  progress: { position: 'absolute', inset: 0, borderRadius: RADII.pill, backgroundColor: colors.overlay },
  removeButton: { position: 'absolute', top: -6, right: -8 },
}));
