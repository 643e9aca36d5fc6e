import type { PlaceEdit } from '@fantail/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { PlaceSectionName } from '../../../constants/placeFields';
import { useUnsavedChangesGuard } from '../../../hooks/common/useUnsavedChangesGuard';
import { usePickedField } from '../../../hooks/editor/usePickedField';
import { usePlaceForm } from '../../../hooks/editor/usePlaceForm';
import { usePlacePhotos } from '../../../hooks/editor/usePlacePhotos';
import { usePlaceReload } from '../../../hooks/editor/usePlaceReload';
import { usePlaceSubmission } from '../../../hooks/editor/usePlaceSubmission';
import { joinDetails } from '../../../utils/formatters';
import { FormContent } from '../../common/FormContent';
import { IconButton } from '../../common/IconButton';
import { ScreenHeader } from '../../common/ScreenHeader';
import { SaveFooter } from '../SaveFooter';
import { PlaceFormMenu } from './PlaceFormMenu';
import { PlaceSubmitButtons } from './PlaceSubmitButtons';
import { ProblemsSheet } from './ProblemsSheet';
import { SectionChips } from './SectionChips';
import { ActivitiesSection } from './sections/ActivitiesSection';
import { ArticlesSection } from './sections/ArticlesSection';
import { BasicsSection } from './sections/BasicsSection';
import { LocationSection } from './sections/LocationSection';
import { PhotosSection } from './sections/PhotosSection';
import { TipsSection } from './sections/TipsSection';
import { VisitingSection } from './sections/VisitingSection';

const STATUS_LABELS = { draft: 'Draft', published: 'Published' };
const LEAVE_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'Your changes stay on this phone, but nobody else sees them until you save.',
  confirmLabel: 'Leave for now',
  cancelLabel: 'Keep editing',
};

interface PlaceFormProps {
  initialEdit: PlaceEdit;
  sectionName: PlaceSectionName;
  onSelectSection: (sectionName: PlaceSectionName) => void;
  /** Called after a save or a reload with the edit that replaces this form's. */
  onReplace: (edit: PlaceEdit) => void;
}

export function PlaceForm({ initialEdit, sectionName, onSelectSection, onReplace }: PlaceFormProps) {
  const { placeId, baseStatus, baseValues } = initialEdit;
  const [problemsSheet, setProblemsSheet] = useState({ isOpen: false, title: '' });
  const formState = usePlaceForm(initialEdit);
  const { form, hasChanges, getEdit } = formState;
  const photos = usePlacePhotos(form.control, placeId);
  const submission = usePlaceSubmission(formState, {
    onInvalid: (title) => setProblemsSheet({ isOpen: true, title }),
    onSaved: onReplace,
  });
  const { reloadPlace, isReloading } = usePlaceReload(getEdit, onReplace);
  const closeScreen = useUnsavedChangesGuard(hasChanges, LEAVE_CONFIRMATION);
  usePickedField(form);

  const headerButtons = (
    <View style={styles.headerButtons}>
      <IconButton iconName="eye" accessibilityLabel="Preview" onPress={submission.openPreview} />
      <PlaceFormMenu
        getEdit={getEdit}
        hasChanges={hasChanges}
        isDraft={baseStatus === 'draft'}
        onPreview={submission.openPreview}
        onRemoved={closeScreen}
      />
    </View>
  );
  const footer = (
    <SaveFooter error={submission.error} isReloading={isReloading} onReload={reloadPlace}>
      <PlaceSubmitButtons
        submission={submission}
        isPublished={baseStatus === 'published'}
        isSaved={baseStatus !== null && !hasChanges && !submission.error}
        isAddingPhotos={photos.photoInput.isProcessing}
      />
    </SaveFooter>
  );

  return (
    <FormProvider {...form}>
      <ScreenHeader
        title={baseStatus ? 'Edit place' : 'New place'}
        subtitle={joinDetails(
          baseStatus && !hasChanges ? STATUS_LABELS[baseStatus] : 'Not saved',
          baseValues.name,
        )}
        backKind="close"
        trailing={headerButtons}
      />
      {/* The saved version replaces the form, so text entered during the request would be lost. */}
      <View style={[styles.body, submission.pendingStatus && styles.lockedBody]}>
        <SectionChips selectedName={sectionName} onSelect={onSelectSection} />
        <FormContent key={sectionName} footer={footer}>
          {sectionName === 'Basics' && <BasicsSection />}
          {sectionName === 'Location' && <LocationSection placeId={placeId} />}
          {sectionName === 'Photos' && <PhotosSection placeId={placeId} {...photos} />}
          {sectionName === 'Visiting' && <VisitingSection />}
          {sectionName === 'Tips' && <TipsSection />}
          {sectionName === 'Things to do' && <ActivitiesSection />}
          {sectionName === 'Articles' && <ArticlesSection />}
        </FormContent>
      </View>
      <ProblemsSheet
        {...problemsSheet}
        onSelectSection={onSelectSection}
        onClose={() => setProblemsSheet({ ...problemsSheet, isOpen: false })}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
  body: { flex: 1 },
  lockedBody: { pointerEvents: 'none' },
});
