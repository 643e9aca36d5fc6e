import { StyleSheet, View } from 'react-native';
import { GRADIENTS } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { GradientCard } from '../../common/GradientCard';
import { Icon, type IconName } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

interface CountCardProps {
  label: string;
  singularLabel: string;
  /** Null while the count is unknown. */
  count: number | null;
  iconName: IconName;
  gradient: keyof typeof GRADIENTS;
  onPress: () => void;
}

export function CountCard({ label, singularLabel, count, iconName, gradient, onPress }: CountCardProps) {
  return (
    <Touchable aria-label={`${label}: ${count ?? 'not loaded'}`} onPress={onPress} style={styles.target}>
      <GradientCard gradient={gradient} style={styles.card}>
        <Icon name={iconName} size={22} color="onAccent" />
        <View>
          <AppText variant="title" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
            {count ?? '–'}
          </AppText>
          <AppText variant="secondary" color="onAccent" maxFontSizeMultiplier={1.2}>
            {(count === 1 ? singularLabel : label).replace(' ', '\n')}
          </AppText>
        </View>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1, gap: 8, paddingLeft: 14, paddingRight: 4 },
});
