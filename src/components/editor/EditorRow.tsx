import type { EditorSummary } from '@fantail/domain';
import { useServices } from '../../contexts/ServicesContext';
import { useUid } from '../../hooks/common/useSession';
import { useEditorAction } from '../../hooks/editor/useEditorAction';
import { Pill } from '../common/Pill';
import { PillButton } from '../common/PillButton';
import { UserRow } from '../common/UserRow';

export function EditorRow({ user }: { user: EditorSummary }) {
  const { editor } = useServices();
  const isCurrentUser = useUid() === user.id;
  const { runAction, isPending } = useEditorAction({
    sendRequest: () => editor.setUserRole({ email: user.email, role: 'traveller' }),
    successMessage: `${user.displayName} is no longer an editor`,
    confirmation: {
      title: `Remove ${user.displayName} as an editor?`,
      message: 'They lose editor mode straight away, and keep their account, list and posts.',
      confirmLabel: 'Remove editor',
      isDestructive: true,
    },
  });
  const removeButton = (
    <PillButton
      label={isPending ? 'Removing…' : 'Remove'}
      accessibilityLabel={`Remove ${user.displayName}`}
      tone="error"
      isLoading={isPending}
      onPress={runAction}
    />
  );
  return (
    <UserRow
      user={user}
      subtitle={user.email}
      trailing={isCurrentUser ? <Pill label="You" tone="neutral" /> : removeButton}
    />
  );
}
