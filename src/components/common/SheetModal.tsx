import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATIONS_MS, RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAndroidBack } from '../../hooks/common/useAndroidBack';
import { useRegisterOpenSheet } from '../../hooks/common/useOpenSheets';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.normal };

export interface SheetModalProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called when the user dismisses the sheet by a drag, a tap outside or Android Back. */
  onClose: () => void;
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

/** The frame of a sheet. Its child must be a scrollable of @gorhom/bottom-sheet, whose content sets its height. */
export function SheetModal({ isOpen, onClose, children }: SheetModalProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useAndroidBack(isOpen, onClose);
  useRegisterOpenSheet(isOpen);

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
      {children}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { borderRadius: RADII.photo, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.textSecondary, opacity: 0.4 },
}));
