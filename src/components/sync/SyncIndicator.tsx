import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING, TONES } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useSyncStatus } from '../../hooks/common/useSyncStatus';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const ICON_NAMES = { rejected: 'alert-circle', offline: 'cloud-offline', sending: 'cloud-upload' } as const;

/** A strip that shows the offline state and the number of unsent changes. It is absent when all is sent. */
export function SyncIndicator() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const status = useSyncStatus();
  if (!status) return null;

  const { foreground, background } = TONES[status.kind === 'rejected' ? 'error' : 'neutral'];
  return (
    <Touchable
      aria-label={status.label}
      hitSlop={{ top: 14 }}
      onPress={() => navigation.navigate('UnsentChanges')}
      style={[styles.strip, { backgroundColor: colors[background] }]}
    >
      <Icon name={ICON_NAMES[status.kind]} size={14} color={foreground} />
      <AppText variant="pill" color={foreground} maxFontSizeMultiplier={1.3}>
        {status.label}
      </AppText>
      <Icon name="chevron-forward" size={12} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
  },
});
