import { StyleSheet } from 'react-native';
import { SIZES } from '../../constants/theme';
import { Pill, type PillProps } from './Pill';
import { Touchable } from './Touchable';

export interface PillButtonProps extends PillProps {
  onPress: () => void;
  accessibilityLabel?: string;
  isLoading?: boolean;
}

export function PillButton({ onPress, accessibilityLabel, isLoading, style, ...pillProps }: PillButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? pillProps.label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <Pill {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: SIZES.touchTarget, justifyContent: 'center' } });
