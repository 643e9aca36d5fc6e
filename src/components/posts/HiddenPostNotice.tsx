import type { Post } from '@fantail/domain';
import { Notice } from '../common/Notice';
import { REPORT_REASON_LABELS } from './postAppearance';

function describeCause({ hiddenBy, hiddenReason }: Post): string {
  const isReasonSpecific = hiddenReason !== null && hiddenReason !== 'other';
  const reasonText = isReasonSpecific ? ` as ${REPORT_REASON_LABELS[hiddenReason].toLowerCase()}` : '';
  return hiddenBy === 'editor'
    ? `An editor hid this post after it was reported${reasonText}.`
    : `Several travellers reported this post${reasonText}. An editor will review it.`;
}

export function HiddenPostNotice({ post }: { post: Post }) {
  return <Notice iconName="eye-off" title="Hidden from other travellers" message={describeCause(post)} />;
}
