import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  title: string;
  subtitle?: string;
  iconName: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuRow({ title, subtitle, iconName, tone, trailing, onPress }: MenuRowProps) {
  return (
    <Touchable aria-label={title} accessibilityHint={subtitle} onPress={() => onPress()} style={styles.row}>
      <IconTile iconName={iconName} tone={tone} size={40} />
      <View style={styles.text}>
        <AppText variant="item" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 10 },
  text: { flex: 1 },
});
