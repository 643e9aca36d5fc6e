import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  maxFontSizeMultiplier?: number;
}

/** A title above a subtitle. It takes the remaining width of its row. */
export function RowText({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'textSecondary',
  ...textProps
}: RowTextProps) {
  return (
    <View style={styles.text}>
      <AppText variant="item" color={titleColor} {...textProps}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" color={subtitleColor} {...textProps}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
