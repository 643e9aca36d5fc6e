import { MAX_PLACE_DESCRIPTION_LENGTH, MAX_PLACE_SUMMARY_LENGTH } from '@fantail/domain';
import { StyleSheet } from 'react-native';
import { PLACE_FIELDS } from '../../../../constants/placeFields';
import { useTheme } from '../../../../contexts/ThemeContext';
import { useEditorCategories } from '../../../../hooks/editor/useEditorCatalog';
import { RowGroup } from '../../../common/RowGroup';
import { createCategoryOption } from '../../../places/categoryAppearance';
import { CheckboxField } from '../fields/CheckboxField';
import { PlaceTextField } from '../fields/PlaceTextField';
import { SelectField } from '../fields/SelectField';

export function BasicsSection() {
  const theme = useTheme();
  const categoryOptions = useEditorCategories().map((category) => createCategoryOption(category, theme));
  return (
    <>
      <PlaceTextField name="name" autoCapitalize="words" autoCorrect={false} />
      <SelectField name="categoryId" label={PLACE_FIELDS.categoryId.label} options={categoryOptions} />
      <PlaceTextField
        name="summary"
        hint="Shown when the place is shared."
        characterLimit={MAX_PLACE_SUMMARY_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        style={styles.summary}
      />
      <PlaceTextField
        name="description"
        hint="What it’s like, and why to go."
        characterLimit={MAX_PLACE_DESCRIPTION_LENGTH}
        multiline
        style={styles.description}
      />
      <PlaceTextField
        name="alternateNames"
        hint="Search finds these too. Separate them with commas."
        autoCapitalize="words"
        autoCorrect={false}
      />
      <RowGroup>
        <CheckboxField name="isFeatured" hint="Shown at the top of Home" />
        <CheckboxField name="isNationalPark" hint="Counts towards Parks Visited" />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 72 }, description: { minHeight: 200 } });
