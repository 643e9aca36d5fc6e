import { formatAge, formatNewZealandDate, type PostKind, type ReportReason } from '@fantail/domain';
import type { IconName } from '../common/Icon';

const MAX_RELATIVE_AGE_MS = 28 * 24 * 3_600_000;

export const POST_KIND_LABELS: Record<PostKind, string> = {
  tip: 'Tip',
  thing_to_do: 'Thing to do',
  photo: 'Photo',
  recommendation: 'Recommendation',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or advertising',
  abusive: 'Abusive or offensive',
  unsafe: 'Unsafe or misleading',
  privacy: 'A privacy or copyright problem',
  other: 'Something else',
};

export const REPORT_REASON_ICON_NAMES: Record<ReportReason, IconName> = {
  spam: 'megaphone',
  abusive: 'sad',
  unsafe: 'warning',
  privacy: 'lock-closed',
  other: 'help-circle',
};

/** Formats as "just now", "2 days ago" or, after four weeks, "9 Jan 2027". */
export function formatPostAge(createdAt: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(createdAt);
  return ageMs > MAX_RELATIVE_AGE_MS ? formatNewZealandDate(createdAt) : formatAge(createdAt, now);
}
