import type { ReactElement } from 'react';

import type { QuestionContent } from '@/app/checklist/listItems';
import { formatAnswerContent } from '@/components/answerLabels';
import { IconText } from '@/components/ui/IconText';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useUserName } from '@/hooks/useUserName';
import { formatShortTime } from '@/lib/formatting';

/** Names the different answer that the current one replaced without its author having seen it. */
export function ReplacedAnswerLine({
  question,
  answer,
}: Omit<QuestionContent, 'photos'>): ReactElement | null {
  const currentDate = useCurrentDate();
  const { user } = useSession();
  const revision = answer?.replacedRevision;
  const authorName = useUserName(revision?.answeredBy ?? null);

  if (!revision?.value) return null;

  const label = formatAnswerContent(question, 'value', revision.value);
  const value = question.type === 'text' ? `“${label}”` : label;
  const author = revision.answeredBy === user.id ? 'you' : authorName;
  return (
    <IconText icon="history" variant="secondaryStrong" color="text">
      Replaced {value} by {author}, {formatShortTime(revision.capturedAt, currentDate)}
    </IconText>
  );
}
