import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

import { previewControls } from '../previewControls';
import { PanelCard } from './PanelCard';
import { useProxyState } from './useProxyState';

function openInvitation(email: string): void {
  previewControls.openLink(`bluetag://sign-in?email=${encodeURIComponent(email)}`);
}

export function SignInCard(): ReactElement | null {
  const { data: state } = useProxyState();
  if (!state) return null;
  const { logins, latestCode } = state;

  return (
    <PanelCard title="Test logins">
      <Text variant="secondary">Choose a login to open its invitation link.</Text>
      <RowGroup>
        {logins.map(({ email, displayName, description }) => (
          <Row
            key={email}
            trailing={<Icon name="email-fast-outline" />}
            onPress={() => openInvitation(email)}
          >
            <Text variant="bodyStrong">{email}</Text>
            <Text variant="secondary">
              {displayName} · {description}
            </Text>
          </Row>
        ))}
      </RowGroup>
      <Card tone="info">
        <Text variant="secondary">
          {latestCode ? `Latest code, sent to ${latestCode.email}` : 'The emailed code shows here.'}
        </Text>
        <Text selectable variant="monoLarge">
          {latestCode?.code ?? '········'}
        </Text>
      </Card>
    </PanelCard>
  );
}
