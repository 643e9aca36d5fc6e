import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATIONS_MS, RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAndroidBack } from '../../hooks/common/useAndroidBack';
import { AppText } from './AppText';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.normal };

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet by a drag, a tap outside or Android Back. */
  onClose: () => void;
  title?: string;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      accessibilityHint=""
    />
  );
}

/**
 * A bottom sheet sized to its content. It renders in a portal at the root of the app, so its children have the
 * app's contexts but not the screen's. Text input belongs on a screen, where `FormContent` handles the keyboard.
 */
export function Sheet({ isOpen, onClose, title, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useAndroidBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    if (!isOpen) return modalRef.current?.dismiss();
    Keyboard.dismiss();
    modalRef.current?.present();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default makes the whole sheet one accessibility element, which hides its controls from VoiceOver.
      accessible={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SPACING.section}
    >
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
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { borderRadius: RADII.photo, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.textSecondary, opacity: 0.4 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.section, paddingTop: 4 },
}));
