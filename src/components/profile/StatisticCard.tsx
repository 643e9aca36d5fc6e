import { StyleSheet, View } from 'react-native';
import type { GRADIENTS } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface StatisticCardProps {
  label: string;
  /** Null while the value is unknown. */
  value: string | number | null;
  iconName: IconName;
  gradient: keyof typeof GRADIENTS;
  onPress: () => void;
}

export function StatisticCard({ label, value, iconName, gradient, onPress }: StatisticCardProps) {
  return (
    <Touchable aria-label={`${label}: ${value ?? 'not loaded'}`} onPress={onPress} style={styles.button}>
      <GradientCard gradient={gradient} style={styles.card}>
        <View style={styles.row}>
          <AppText variant="section" color="onAccent" maxFontSizeMultiplier={1.4} style={styles.value}>
            {value ?? '–'}
          </AppText>
          <Icon name={iconName} color="onAccent" />
        </View>
        <AppText variant="secondary" color="onAccent" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: '45%', flexGrow: 1 },
  card: { flexGrow: 1, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
