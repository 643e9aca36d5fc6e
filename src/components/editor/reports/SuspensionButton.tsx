import type { UserSummary } from '@fantail/domain';
import { useServices } from '../../../contexts/ServicesContext';
import { useEditorAction } from '../../../hooks/editor/useEditorAction';
import { PillButton } from '../../common/PillButton';

export function SuspensionButton({ user, isSuspended }: { user: UserSummary; isSuspended: boolean }) {
  const { editor } = useServices();
  const { displayName } = user;
  const verb = isSuspended ? 'Reinstate' : 'Suspend';
  const { runAction, isPending } = useEditorAction({
    sendRequest: () => editor.setUserSuspension(user, !isSuspended),
    successMessage: isSuspended ? `${displayName} can post again` : `${displayName} is suspended`,
    confirmation: {
      title: `${verb} ${displayName}?`,
      message: isSuspended
        ? 'They can post and report again. Hidden posts stay hidden.'
        : 'They can’t post or report until an editor reinstates them. Their list and trips keep working.',
      confirmLabel: `${verb} author`,
      isDestructive: !isSuspended,
    },
  });
  return (
    <PillButton
      label={isPending ? 'Saving…' : verb}
      accessibilityLabel={`${verb} ${displayName}`}
      iconName={isSuspended ? 'person-add' : 'person-remove'}
      tone={isSuspended ? 'success' : 'neutral'}
      isLoading={isPending}
      onPress={runAction}
    />
  );
}
