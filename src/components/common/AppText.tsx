import { Text, type TextProps } from 'react-native';
import { TEXT_STYLES, type ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  isCentered?: boolean;
}

/** Both systems scale large type less than body type, so that a heading never outgrows the screen title. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_STYLES.heading.fontSize) return 1.3;
  return fontSize >= TEXT_STYLES.section.fontSize ? 1.65 : 2;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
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
