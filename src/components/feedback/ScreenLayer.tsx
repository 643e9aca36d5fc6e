import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useHasOpenSheet } from '../../hooks/common/useOpenSheets';

/** Hides `children` from a screen reader under a sheet. `aria-modal` hides only siblings, and only on iOS. */
export function ScreenLayer({ children }: PropsWithChildren) {
  const hasOpenSheet = useHasOpenSheet();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(() => {
    if (hasOpenSheet) void AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderEnabled);
  }, [hasOpenSheet]);

  return (
    <View collapsable={false} aria-hidden={hasOpenSheet && isScreenReaderEnabled} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
