import { MONTH_NAMES } from '@fantail/domain';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';

/** Hidden from screen readers, because the text above it names the same months. */
export function MonthStrip({ months }: { months: number[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {MONTH_NAMES.map((name, index) => {
        const isRecommended = months.includes(index + 1);
        return (
          <View key={name} style={[styles.month, isRecommended && styles.recommendedMonth]}>
            <AppText
              variant="pill"
              color={isRecommended ? 'onAccent' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {name.charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 3, paddingBottom: 12 },
  month: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: 8,
    backgroundColor: colors.inputBackground,
  },
  recommendedMonth: { backgroundColor: colors.primaryButton },
}));
