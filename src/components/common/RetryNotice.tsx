import { StyleSheet } from 'react-native';
import { Notice } from './Notice';
import { PillButton } from './PillButton';

export function RetryNotice({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <Notice tone="neutral" iconName="cloud-offline" title={title} message="Check your signal and try again.">
      <PillButton
        label="Try again"
        tone="surface"
        iconName="refresh"
        onPress={onRetry}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginBottom: -8 } });
