import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  iconName: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ iconName, tone = 'primary', size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={iconName} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
