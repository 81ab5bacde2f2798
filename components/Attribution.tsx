import type { ReactElement } from 'react';

import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useUserName } from '@/hooks/useUserName';
import type { Revision } from '@/lib/answers/computeAnswer';
import { formatShortTime } from '@/lib/formatting';

import { Text } from './ui/Text';

interface AttributionProps {
  revision: Revision;
  prefix?: string;
}

/** The author and capture time of a value or a note. */
export function Attribution({ revision, prefix }: AttributionProps): ReactElement {
  const currentDate = useCurrentDate();
  const authorName = useUserName(revision.authorId);

  return (
    <Text variant="secondary">
      {prefix}
      {authorName}, {formatShortTime(revision.capturedAt, currentDate)}
    </Text>
  );
}
