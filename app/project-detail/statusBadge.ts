import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { ChecklistLock } from '@/lib/checklists/checklistLock';
import type { ChecklistSummary } from '@/lib/checklists/checklistSummaries';

interface StatusBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const LOCK_BADGES: Record<ChecklistLock, StatusBadge> = {
  submitted_recorded: { label: 'Recorded', tone: 'success', icon: 'check-bold' },
  submitted_pending: { label: 'Not sent yet', tone: 'warning', icon: 'clock-outline' },
  access_removed: { label: 'Read-only', tone: 'muted', icon: 'lock-outline' },
  deleted: { label: 'Deleted', tone: 'muted', icon: 'trash-can-outline' },
};

export function getStatusBadge(
  { lock, answeredCount, requiredCount, noCount }: ChecklistSummary,
  needsAttention: boolean,
): StatusBadge {
  if (needsAttention) {
    return { label: 'Needs attention', tone: 'error', icon: 'alert-octagon-outline' };
  }
  if (lock) return LOCK_BADGES[lock];
  if (answeredCount === requiredCount) return { label: 'Ready to submit', tone: 'primary' };
  if (answeredCount > 0 || noCount > 0) return { label: 'In progress', tone: 'info' };
  return { label: 'Not started', tone: 'muted' };
}
