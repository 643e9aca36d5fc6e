import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderSurface } from './HeaderSurface';
import { Icon, type IconName } from './Icon';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The title icon of a tab screen. A header without one has a back or close button. */
  iconName?: IconName;
  backKind?: 'back' | 'close';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, iconName, backKind, trailing }: ScreenHeaderProps) {
  return (
    <HeaderSurface style={styles.row}>
      {!iconName && <BackButton kind={backKind} />}
      <View style={styles.text}>
        <View style={styles.row}>
          {iconName && <Icon name={iconName} size={22} />}
          <AppText
            role="heading"
            variant="title"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
            style={styles.text}
          >
            {title}
          </AppText>
        </View>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
