import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { SheetModal, type SheetModalProps } from './SheetModal';

export interface SheetProps extends SheetModalProps {
  title?: string;
}

/**
 * A bottom sheet sized to its content. It renders in a portal at the root of the app, so its children have the
 * app's contexts but not the screen's. Text input belongs on a screen, where `FormContent` handles the keyboard.
 */
export function Sheet({ isOpen, onClose, title, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <SheetModal isOpen={isOpen} onClose={onClose}>
      <BottomSheetScrollView>
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
        >
          {title ? (
            <AppText role="heading" variant="section">
              {title}
            </AppText>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.section, paddingTop: 4 },
});
