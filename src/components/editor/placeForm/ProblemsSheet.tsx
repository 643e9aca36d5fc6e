import type { PlaceFormValues } from '@fantail/domain';
import { useFormState } from 'react-hook-form';
import { PLACE_SECTION_ICONS, type PlaceSectionName } from '../../../constants/placeFields';
import { ActionSheet } from '../../common/ActionSheet';
import type { SheetProps } from '../../common/Sheet';
import { listFormProblems } from './listFormProblems';

interface ProblemsSheetProps extends SheetProps {
  onSelectSection: (sectionName: PlaceSectionName) => void;
}

/** Lists what is missing or invalid in all sections. Each row leads to its section. */
export function ProblemsSheet({ onSelectSection, ...sheetProps }: ProblemsSheetProps) {
  const { errors } = useFormState<PlaceFormValues>();

  return (
    <ActionSheet
      {...sheetProps}
      actions={listFormProblems(errors).map(({ sectionName, message }) => ({
        title: message,
        subtitle: sectionName,
        iconName: PLACE_SECTION_ICONS[sectionName],
        tone: 'warning',
        onPress: () => onSelectSection(sectionName),
      }))}
    />
  );
}
