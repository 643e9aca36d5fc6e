import { CATEGORY_COLORS, CATEGORY_ICON_NAMES, type CategoryFormValues } from '@fantail/domain';
import { useController, type Control } from 'react-hook-form';
import { SwatchGroup } from './SwatchGroup';

export function CategoryAppearanceFields({ control }: { control: Control<CategoryFormValues> }) {
  const { value: selectedColor, onChange: setColor } = useController({ control, name: 'color' }).field;
  const { value: selectedIconName, onChange: setIconName } = useController({
    control,
    name: 'iconName',
  }).field;
  return (
    <>
      <SwatchGroup
        label="Colour"
        swatches={CATEGORY_COLORS.map(({ name: label, value: color }) => ({
          value: color,
          label,
          color,
          iconName: color === selectedColor ? 'checkmark' : undefined,
        }))}
        selectedValue={selectedColor}
        onSelect={setColor}
      />
      <SwatchGroup
        label="Icon"
        swatches={CATEGORY_ICON_NAMES.map((iconName) => ({
          value: iconName,
          label: iconName,
          iconName,
          color: iconName === selectedIconName ? selectedColor : undefined,
        }))}
        selectedValue={selectedIconName}
        onSelect={setIconName}
      />
    </>
  );
}
