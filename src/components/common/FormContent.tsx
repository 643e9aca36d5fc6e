import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { BottomBar } from './BottomBar';

/** Space below the focused field for its error message and character count. */
const FIELD_FOOTER_HEIGHT = 40;

interface FormContentProps extends PropsWithChildren {
  footer: ReactNode;
}

/** The body of a form screen. The focused field and `footer` stay above the keyboard. */
export function FormContent({ footer, children }: FormContentProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredInset = Math.max(0, useSafeAreaInsets().bottom - SPACING.gap);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredInset + FIELD_FOOTER_HEIGHT}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: coveredInset }}>
        <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</BottomBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: SPACING.gutter, padding: SPACING.gutter },
});
