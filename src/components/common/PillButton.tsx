import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';
import { Pill, type PillProps } from './Pill';
import { Touchable } from './Touchable';

export interface PillButtonProps extends PillProps {
  onPress: () => void;
  accessibilityLabel?: string;
}

export function PillButton({ onPress, accessibilityLabel, style, ...pillProps }: PillButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? pillProps.label}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <Pill {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: SIZES.touchTarget, justifyContent: 'center' } });
