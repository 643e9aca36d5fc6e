import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_LAYOUT, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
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
      <RowText title={title} subtitle={subtitle} titleColor={tone === 'error' ? 'error' : 'text'} />
      {trailing === undefined ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 10 },
});
