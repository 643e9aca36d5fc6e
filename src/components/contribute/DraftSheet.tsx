import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface DraftSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSave: () => void;
  onDiscard: () => void;
}

export function DraftSheet({ onSave, onDiscard, ...sheetProps }: DraftSheetProps) {
  return (
    <Sheet title="Keep this as a draft?" {...sheetProps}>
      <AppText color="textSecondary">It will be waiting the next time you add to this place.</AppText>
      <Button label="Save draft" onPress={onSave} />
      <Button label="Discard draft" variant="destructive" onPress={onDiscard} />
      <Button label="Keep editing" variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
