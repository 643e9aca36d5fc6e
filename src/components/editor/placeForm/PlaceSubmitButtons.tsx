import type { PlaceSubmission } from '../../../hooks/editor/usePlaceSubmission';
import { Button } from '../../common/Button';
import { ButtonRow } from '../../common/ButtonRow';

interface PlaceSubmitButtonsProps {
  submission: PlaceSubmission;
  isPublished: boolean;
  /** True when the server has the place as the form shows it. */
  isSaved: boolean;
  isAddingPhotos: boolean;
}

export function PlaceSubmitButtons({
  submission,
  isPublished,
  isSaved,
  isAddingPhotos,
}: PlaceSubmitButtonsProps) {
  const { submitPlace, pendingStatus } = submission;
  return (
    <ButtonRow>
      <Button
        label={isPublished ? 'Unpublish' : 'Save draft'}
        variant="tinted"
        isLoading={pendingStatus === 'draft'}
        isDisabled={isAddingPhotos || pendingStatus === 'published' || (isSaved && !isPublished)}
        onPress={() => submitPlace('draft')}
      />
      <Button
        label={isPublished ? 'Publish edits' : 'Publish'}
        isLoading={pendingStatus === 'published'}
        isDisabled={isAddingPhotos || pendingStatus === 'draft' || (isSaved && isPublished)}
        onPress={() => submitPlace('published')}
      />
    </ButtonRow>
  );
}
