import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { EMPTY_LABELS } from '@/components/answerLabels';
import type { IconName } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { type ColorName, TYPOGRAPHY } from '@/constants/theme';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useUserName } from '@/hooks/useUserName';
import { type Answer, getRevision } from '@/lib/answers/computeAnswer';
import type { DraftKey } from '@/lib/answers/DraftStore';
import { getFieldSyncState } from '@/lib/answers/getFieldSyncState';
import { formatShortTime } from '@/lib/formatting';

import { useDraftStatus } from './useDraftStatus';

interface Status {
  icon: IconName;
  label: string;
  color?: ColorName;
}

const SYNC_STATUSES: Record<Answer['syncState'], Status> = {
  pending: { icon: 'cellphone-check', label: 'Saved on this phone' },
  synced: { icon: 'cloud-check-outline', label: 'Synced' },
  rejected: { icon: 'alert-octagon-outline', label: 'Not accepted', color: 'error' },
};
const FAILED_STATUS: Status = { icon: 'alert-circle-outline', label: 'Not saved', color: 'error' };
const SAVING_STATUS: Status = { icon: 'pencil-outline', label: 'Saving…' };

/** The window width, at a font scale of 1, from which a usual status fits on one line. */
const MIN_SINGLE_LINE_WIDTH = 320;

interface SaveStatusLineProps extends DraftKey {
  answer: Answer | undefined;
  hasSaveFailed?: boolean;
}

/** The author, time and saved state of a value or a note. A save never changes its height. */
export function SaveStatusLine({
  questionId,
  field,
  answer,
  hasSaveFailed = false,
}: SaveStatusLineProps): ReactElement | null {
  const currentDate = useCurrentDate();
  const { width, fontScale } = useWindowDimensions();
  const draftStatus = useDraftStatus({ questionId, field });
  const revision = answer && getRevision(answer, field);
  const authorName = useUserName(revision?.authorId ?? null);

  function getStatus(): Status {
    if (hasSaveFailed) return FAILED_STATUS;
    if (draftStatus === 'unsaved') return SAVING_STATUS;
    if (!answer || !revision?.content) {
      return { icon: 'circle-outline', label: EMPTY_LABELS[field] };
    }
    const status = SYNC_STATUSES[getFieldSyncState(answer, field)];
    const time = formatShortTime(revision.capturedAt, currentDate);
    return { ...status, label: `${authorName}, ${time} · ${status.label}` };
  }

  // DraftField shows this failure, with its retry button.
  if (draftStatus === 'failed') return null;

  const { icon, label, color } = getStatus();
  const lineCount = width / fontScale >= MIN_SINGLE_LINE_WIDTH ? 1 : 2;
  return (
    <IconText
      icon={icon}
      color={color}
      numberOfLines={lineCount}
      ellipsizeMode={lineCount === 1 ? 'middle' : 'tail'}
      style={{ minHeight: lineCount * TYPOGRAPHY.secondary.lineHeight * fontScale }}
    >
      {label}
    </IconText>
  );
}
