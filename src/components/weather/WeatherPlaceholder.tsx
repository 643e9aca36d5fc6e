import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ROW_LAYOUT } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { RowText } from '../common/RowText';

interface WeatherPlaceholderProps {
  isLoading: boolean;
  onRetry: () => void;
}

/** Has the height of `WeatherReadout`, so that the page does not shift when a snapshot arrives. */
export function WeatherPlaceholder({ isLoading, onRetry }: WeatherPlaceholderProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading weather" style={styles.row}>
        <ActivityIndicator color={colors.onAccent} />
        <AppText variant="item" color="onAccent" style={styles.text}>
          Checking the forecast…
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Icon name="cloud-offline" size={30} color="onAccent" />
      <RowText
        title="Weather unavailable"
        subtitle={isOnline ? 'Try again in a moment.' : 'It will load when you have signal.'}
        titleColor="onAccent"
        subtitleColor="onAccent"
      />
      {isOnline && (
        <IconButton
          iconName="refresh"
          accessibilityLabel="Refresh weather"
          variant="overlay"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, minHeight: 62 },
  text: { flex: 1 },
});
