import { StyleSheet, View } from 'react-native';
import { useErrorAnnouncement } from '../../hooks/common/useErrorAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  useErrorAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="secondary" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
