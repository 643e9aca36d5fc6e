import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';

/** The licence of the data requires links to its source and to the licence text. */
export function WeatherAttribution() {
  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
        Data by
      </AppText>
      <TextLink label="Open-Meteo" url="https://open-meteo.com/" />
      <AppText aria-hidden variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
        ·
      </AppText>
      <TextLink label="CC BY 4.0" url="https://creativecommons.org/licenses/by/4.0/" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
    // Offsets the empty space inside the links' 44-point touch targets.
    marginBottom: -SPACING.gap,
  },
});
