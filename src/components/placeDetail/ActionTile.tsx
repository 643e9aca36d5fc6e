import { StyleSheet } from 'react-native';
import { SIZES, type Tone } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface ActionTileProps {
  label: string;
  accessibilityHint?: string;
  iconName: IconName;
  tone: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionTile({ label, iconName, tone, isDisabled, ...touchableProps }: ActionTileProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.tile, isDisabled && styles.disabled]}
      {...touchableProps}
    >
      <IconTile iconName={iconName} tone={tone} size={SIZES.button} />
      <AppText
        variant="pill"
        isCentered
        maxFontSizeMultiplier={1.15}
        numberOfLines={label.split(' ').length}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 6 },
  // At large text sizes this wraps a two-word label before it touches its neighbour.
  label: { maxWidth: 86 },
  disabled: { opacity: 0.5 },
});
