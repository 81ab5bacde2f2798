import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/components/ui/useToast';
import { useSession } from '@/contexts/SessionContext';
import { dismissNotices, type Notice } from '@/lib/projects/notices';

const MAX_LISTED_NAME_COUNT = 3;

const NOTICE_TEXTS = [
  {
    kind: 'project_removed',
    singularTitle: 'Project removed',
    pluralTitle: 'projects removed',
    cause: 'No longer shared with you',
  },
  {
    kind: 'checklist_deleted',
    singularTitle: 'Checklist removed',
    pluralTitle: 'checklists removed',
    cause: 'Deleted by your project team',
  },
] as const;

interface RemovalNoticesProps {
  notices: Notice[];
}

/** One banner for each kind of notice, since one sync can remove hundreds of checklists. */
export function RemovalNotices({ notices }: RemovalNoticesProps): ReactElement[] {
  const session = useSession();
  const { showToast } = useToast();
  const noticesByKind = groupBy(notices, (notice) => notice.kind);

  function handleDismiss(group: Notice[]): void {
    const noticeIds = group.map((notice) => notice.id);
    dismissNotices(session, noticeIds).catch(() =>
      showToast({ message: 'Could not dismiss the notice. Try again.', tone: 'error' }),
    );
  }

  return NOTICE_TEXTS.filter(({ kind }) => kind in noticesByKind).map((text) => {
    const group = noticesByKind[text.kind];
    return (
      <Banner
        key={text.kind}
        tone="warning"
        icon="information-outline"
        title={group.length === 1 ? text.singularTitle : `${group.length} ${text.pluralTitle}`}
        message={`${text.cause}: ${formatNames(group)}.`}
        onDismiss={() => handleDismiss(group)}
      />
    );
  });
}

function formatNames(notices: Notice[]): string {
  const names = notices.slice(0, MAX_LISTED_NAME_COUNT).map((notice) => notice.name);
  const remainingCount = notices.length - names.length;
  return names.join('; ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}
