import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';

import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { StorageGroup } from './StorageGroup';

export function AccountScreen(): ReactElement {
  const { appVersion } = useServices().adapters;
  const { user } = useSession();

  return (
    <Screen header={<ScreenHeader title="Account" />}>
      <ScreenScrollView>
        <ProfileCard account={user} />
        <SectionLabel label="On this phone" />
        <StorageGroup />
        <SectionLabel label="About Bluetag" />
        <RowGroup>
          <DetailRow label="App version" value={appVersion} />
        </RowGroup>
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
