import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Account } from '@/lib/api/types';
import { formatCount } from '@/lib/formatting';

interface UnsyncedChangesBannerProps {
  account: Account;
  count: number;
}

export function UnsyncedChangesBanner({
  account,
  count,
}: UnsyncedChangesBannerProps): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={`${account.displayName} has ${formatCount(count, 'change')} waiting`}
      message="Saved on this phone, and sent once they sign in."
    />
  );
}
