import type { Place, PostKind } from '@fantail/domain';
import { useController } from 'react-hook-form';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useIsAddingPhotos } from '../../hooks/photos/usePhotoInput';
import { useContributeForm } from '../../hooks/posts/useContributeForm';
import type { PostDraft } from '../../hooks/posts/usePostDraft';
import { Button } from '../common/Button';
import { FormContent } from '../common/FormContent';
import { SuspensionNotice } from '../posts/SuspensionNotice';
import { DraftSheet } from './DraftSheet';
import { KindPicker } from './KindPicker';
import { PostFields } from './PostFields';

interface ContributeFormProps {
  place: Place;
  draft: PostDraft;
  initialKind?: PostKind;
}

export function ContributeForm({ place, draft, initialKind }: ContributeFormProps) {
  const isSuspended = useProfile()?.isSuspended;
  const isAddingPhotos = useIsAddingPhotos();
  const { control, clearErrors, submitPost, isClosing, cancelClosing, finishClosing } = useContributeForm(
    place,
    draft,
    initialKind,
  );
  const kindField = useController({ control, name: 'kind' }).field;

  function selectKind(kind: PostKind): void {
    kindField.onChange(kind);
    clearErrors();
  }

  return (
    <>
      <FormContent
        footer={<Button label="Post" isDisabled={isAddingPhotos || isSuspended} onPress={submitPost} />}
      >
        {isSuspended && <SuspensionNotice />}
        <KindPicker value={kindField.value} onChange={selectKind} />
        <PostFields control={control} />
      </FormContent>
      <DraftSheet
        isOpen={isClosing}
        onClose={cancelClosing}
        onSave={() => finishClosing(true)}
        onDiscard={() => finishClosing(false)}
      />
    </>
  );
}
