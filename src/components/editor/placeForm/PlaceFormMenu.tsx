import type { PlaceEdit } from '@fantail/domain';
import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useEditorAction } from '../../../hooks/editor/useEditorAction';
import { ActionSheet } from '../../common/ActionSheet';
import { IconButton } from '../../common/IconButton';

interface PlaceFormMenuProps {
  getEdit: () => PlaceEdit;
  hasChanges: boolean;
  isDraft: boolean;
  onPreview: () => void;
  /** Called after the changes are discarded or the draft is deleted. */
  onRemoved: () => void;
}

export function PlaceFormMenu({ getEdit, hasChanges, isDraft, onPreview, onRemoved }: PlaceFormMenuProps) {
  const { editor } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const discardAction = useEditorAction({
    sendRequest: () => editor.removePlaceEdit(getEdit()),
    successMessage: 'Changes discarded',
    confirmation: {
      title: 'Discard your changes?',
      message: 'Everything since the last save is lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    },
    onSuccess: onRemoved,
  });
  const deleteAction = useEditorAction({
    sendRequest: () => editor.deleteDraftPlace(getEdit()),
    successMessage: 'Draft deleted',
    confirmation: {
      title: 'Delete this draft?',
      message: 'Its text, photos and articles are deleted for every editor. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    onSuccess: onRemoved,
  });

  return (
    <>
      <IconButton
        iconName="ellipsis-horizontal"
        accessibilityLabel="Place options"
        isDisabled={deleteAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { title: 'Preview as a traveller', iconName: 'eye', onPress: onPreview },
          hasChanges && {
            title: 'Discard changes',
            iconName: 'arrow-undo',
            tone: 'error',
            trailing: null,
            onPress: discardAction.runAction,
          },
          isDraft && {
            title: 'Delete draft',
            iconName: 'trash',
            tone: 'error',
            trailing: null,
            onPress: deleteAction.runAction,
          },
        ]}
      />
    </>
  );
}
