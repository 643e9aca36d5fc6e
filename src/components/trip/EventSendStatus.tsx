import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import type { UnsentEvent } from '../../hooks/trips/useUnsentEvents';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { PillButton } from '../common/PillButton';

export function EventSendStatus({
  unsentEvent: { rejectionMessage, retrySend },
}: {
  unsentEvent: UnsentEvent;
}) {
  const showError = useErrorToast();
  if (rejectionMessage === null) {
    return <Pill label="Sending…" tone="warning" iconName="time-outline" style={styles.sending} />;
  }

  return (
    <View style={styles.failure}>
      <AppText variant="secondary" color="error">
        {rejectionMessage}
      </AppText>
      <PillButton
        label="Failed — retry"
        tone="error"
        iconName="refresh"
        onPress={() => void retrySend().catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sending: { marginHorizontal: SPACING.gap, marginTop: -4, marginBottom: SPACING.gap },
  failure: { alignItems: 'flex-start', marginHorizontal: SPACING.gap, marginBottom: 4 },
});
