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
  const hasFinishedOpening = useRef(false);

  useAndroidBack(isOpen, onClose);
  useRegisterOpenSheet(isOpen);

  useEffect(() => {
    if (isOpen === isPresented.current) return;
    isPresented.current = isOpen;
    if (isOpen) {
      hasFinishedOpening.current = false;
      Keyboard.dismiss();
      return modalRef.current?.present();
    }
    modalRef.current?.dismiss();
    // The library never closes a sheet that has not started to move. A second call unmounts it without animation.
    if (!hasFinishedOpening.current) modalRef.current?.dismiss();
  }, [isOpen]);

  function handleChange(index: number): void {
    if (index < 0) return;
    hasFinishedOpening.current = true;
    // `present` takes effect one frame late, so it can follow a dismissal.
    if (!isPresented.current) modalRef.current?.dismiss();
  }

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
      onChange={handleChange}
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
