import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

const LARGE_FONT_SIZE = 24;

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      // Both systems scale large type less than body type.
      maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[
        textStyle,
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        // iOS does not shrink a line height, so one that exceeds the rounded frame reduces the font to 4 points.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
