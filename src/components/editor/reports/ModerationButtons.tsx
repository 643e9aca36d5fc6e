import { REPORT_REASONS, type ReportedPost, type ReportReason } from '@fantail/domain';
import { useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useEditorAction } from '../../../hooks/editor/useEditorAction';
import { Button } from '../../common/Button';
import { ButtonRow } from '../../common/ButtonRow';
import { OptionSheet } from '../../common/OptionSheet';
import { REPORT_REASON_ICON_NAMES, REPORT_REASON_LABELS } from '../../posts/postAppearance';

const REASON_OPTIONS = REPORT_REASONS.map((reason) => ({
  value: reason,
  label: REPORT_REASON_LABELS[reason],
  iconName: REPORT_REASON_ICON_NAMES[reason],
}));

export function ModerationButtons({ reportedPost }: { reportedPost: ReportedPost }) {
  const { editor } = useServices();
  const [isReasonSheetOpen, setIsReasonSheetOpen] = useState(false);
  const { status, hiddenBy } = reportedPost.post;
  const restoreLabel = status === 'visible' ? 'Keep' : 'Restore';
  const restoreAction = useEditorAction({
    sendRequest: () => editor.moderatePost(reportedPost, null),
    successMessage: status === 'visible' ? 'Reports dismissed' : 'Post restored',
    confirmation: {
      title: `${restoreLabel} this post?`,
      message: 'Everyone can see it. It takes reports from three new people to hide it.',
      confirmLabel: `${restoreLabel} post`,
    },
  });
  const hideAction = useEditorAction({
    sendRequest: (reason: ReportReason) => editor.moderatePost(reportedPost, reason),
    successMessage: 'Post hidden',
  });

  return (
    <>
      <ButtonRow>
        <Button
          label={restoreLabel}
          variant="success"
          iconName="checkmark"
          isLoading={restoreAction.isPending}
          isDisabled={hideAction.isPending}
          onPress={restoreAction.runAction}
        />
        {hiddenBy !== 'editor' && (
          <Button
            label="Hide"
            variant="destructive"
            iconName="eye-off"
            isLoading={hideAction.isPending}
            isDisabled={restoreAction.isPending}
            onPress={() => setIsReasonSheetOpen(true)}
          />
        )}
      </ButtonRow>
      <OptionSheet
        isOpen={isReasonSheetOpen}
        title="Tell the author why it’s hidden"
        options={REASON_OPTIONS}
        onSelect={hideAction.runAction}
        onClose={() => setIsReasonSheetOpen(false)}
      />
    </>
  );
}
