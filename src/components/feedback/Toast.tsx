import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_THEME, DURATIONS_MS, RADII, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import type { ToastOptions } from '../../contexts/FeedbackContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { onSheetOpen } from '../../hooks/common/useOpenSheets';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SHORT_DISPLAY_MS = 3000;
const LONG_DISPLAY_MS = 7000;
/** Clears the tab bar with the sync indicator above it, or a screen's bottom bar. */
const BOTTOM_OFFSET = 110;

interface ToastProps {
  options: ToastOptions;
  onDismiss: () => void;
}

export function Toast({ options, onDismiss }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, isError, action } = options;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(options.message);
    const timer = setTimeout(
      onDismiss,
      options.action || options.isError ? LONG_DISPLAY_MS : SHORT_DISPLAY_MS,
    );
    return () => clearTimeout(timer);
  }, [options, onDismiss]);

  // A toast would cover the sheet's controls. An error or an Undo stays, because the user may still need it.
  useEffect(() => {
    if (!action && !isError) return onSheetOpen(onDismiss);
  }, [action, isError, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        entering={FadeInDown.duration(DURATIONS_MS.normal)}
        style={[styles.toast, !action && styles.passiveToast]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          customColor={isError ? DARK_THEME.colors.error : DARK_THEME.colors.success}
        />
        <AppText
          role="alert"
          variant="secondary"
          color="onAccent"
          maxFontSizeMultiplier={1.5}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={runAction} style={styles.action}>
            <AppText variant="label" maxFontSizeMultiplier={1.5} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter, pointerEvents: 'box-none' },
  toast: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { color: DARK_THEME.colors.primaryText },
}));
