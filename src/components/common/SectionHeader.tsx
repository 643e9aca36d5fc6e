import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton, type PillButtonProps } from './PillButton';

export interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  iconName?: IconName;
  action?: PillButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, subtitle, iconName, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      {iconName && <Icon name={iconName} />}
      <View style={[styles.text, !subtitle && styles.titleOnly]}>
        <AppText role="heading" variant="section" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action && (
        <PillButton trailingIconName={action.iconName ? undefined : 'chevron-forward'} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  // Keeps a large or wrapped title apart from the content below it.
  titleOnly: { paddingVertical: 8 },
});
