import type { Tone } from '@/constants/theme';
import type { SyncStatus } from '@/lib/sync/syncStatus';

import type { IconName } from './ui/Icon';

interface SyncStatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function getSyncStatusAppearance(status: SyncStatus): SyncStatusAppearance {
  switch (status.kind) {
    case 'synced':
      return { label: 'All synced', tone: 'success', icon: 'cloud-check-outline' };
    case 'pending':
      return {
        label: `${status.count} changes waiting`,
        tone: 'warning',
        icon: 'cloud-upload-outline',
      };
    case 'needs_attention':
      return {
        label: `Needs attention (${status.count})`,
        tone: 'error',
        icon: 'alert-octagon-outline',
      };
  }
}
