import { getInitials } from '@fantail/domain';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { LocalPhoto } from '../photos/LocalPhoto';
import { AppText } from './AppText';
import { RemotePhoto } from './RemotePhoto';

const AVATAR_TONES = [TONES.violet, TONES.primary, TONES.success, TONES.info];

interface AvatarProps {
  name: string;
  url: string | null;
  /** A photo on the device, which is shown instead of `url`. */
  localPath?: string | null;
  size?: number;
}

/** A round photo over the initials of `name`, which show while the photo loads and when there is none. */
export function Avatar({ name, url, localPath, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  const { foreground, background } = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? TONES.primary;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <AppText
        variant="section"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
      {localPath ? <LocalPhoto path={localPath} /> : url !== null && <RemotePhoto url={url} size="card" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, overflow: 'hidden' },
});
