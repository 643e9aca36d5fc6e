import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ConfirmationOptions } from '../../contexts/FeedbackContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

export interface ConfirmationSheetProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** Opens when it mounts and closes on the first answer. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmationSheetProps) {
  const [isOpen, setIsOpen] = useState(true);

  function submitAnswer(isConfirmed: boolean): void {
    setIsOpen(false);
    onAnswer(isConfirmed);
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={() => submitAnswer(false)}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button
        label={cancelLabel}
        variant={isDestructive ? 'outline' : 'tinted'}
        onPress={() => submitAnswer(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 6 } });
