import { Ionicons } from '../../constants/iconSets';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with a value that is not a theme token, such as a category's colour. */
  customColor?: string;
}

export function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

export function Icon({ name, size = 20, color = 'primary', customColor }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={customColor ?? colors[color]} />;
}
