import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useErrorAnnouncement } from '../../hooks/common/useErrorAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message: string;
  tone?: Tone;
  iconName?: IconName;
}

/** A tinted message within a screen's content. */
export function Notice({
  title,
  message,
  tone = 'warning',
  iconName = 'alert-circle',
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useErrorAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={iconName} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADII.control },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
});
