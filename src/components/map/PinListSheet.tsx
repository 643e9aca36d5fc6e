import { useMemo } from 'react';
import { useTheme } from '../../contexts/ThemeContext';
import { formatCount } from '../../utils/formatters';
import { OptionSheet } from '../common/OptionSheet';
import type { SheetProps } from '../common/Sheet';
import { getCategoryIconColor } from '../places/categoryAppearance';
import type { MapPin } from './mapTypes';

interface PinListSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  pins: readonly MapPin[];
  onSelect: (pin: MapPin) => void;
}

/** Lists `pins` by name. It reaches pins that share a position, and needs no gesture from a screen reader user. */
export function PinListSheet({ pins, ...sheetProps }: PinListSheetProps) {
  const theme = useTheme();
  const options = useMemo(() => {
    const collator = new Intl.Collator('en-NZ');
    return pins
      .map((pin) => ({
        value: pin,
        label: pin.label,
        iconName: pin.iconName,
        iconColor: getCategoryIconColor(pin, theme),
      }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [pins, theme]);
  return <OptionSheet title={formatCount(pins.length, 'place')} options={options} {...sheetProps} />;
}
