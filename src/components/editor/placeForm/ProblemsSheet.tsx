import type { PlaceFormValues } from '@fantail/domain';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { PLACE_SECTION_ICONS, type PlaceSectionName } from '../../../constants/placeFields';
import { MenuRow } from '../../common/MenuRow';
import { Sheet, type SheetProps } from '../../common/Sheet';
import { listFormProblems } from './listFormProblems';

interface ProblemsSheetProps extends SheetProps {
  onSelectSection: (sectionName: PlaceSectionName) => void;
}

/** Lists what is missing or invalid in all sections. Each row leads to its section. */
export function ProblemsSheet({ onSelectSection, ...sheetProps }: ProblemsSheetProps) {
  const { errors } = useFormState<PlaceFormValues>();

  function openSection(sectionName: PlaceSectionName): void {
    sheetProps.onClose();
    onSelectSection(sectionName);
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {listFormProblems(errors).map(({ sectionName, message }, index) => (
          <MenuRow
            key={index}
            title={message}
            subtitle={sectionName}
            iconName={PLACE_SECTION_ICONS[sectionName]}
            tone="warning"
            onPress={() => openSection(sectionName)}
          />
        ))}
      </View>
    </Sheet>
  );
}
