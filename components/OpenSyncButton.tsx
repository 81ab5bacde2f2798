import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './ui/Button';

/** Leads from a rejection to the Sync screen, which has the actions that resolve it. */
export function OpenSyncButton(): ReactElement {
  const navigation = useNavigation();

  return (
    <Button
      label="Resolve in Sync"
      variant="secondary"
      size="medium"
      icon="arrow-right"
      iconPosition="trailing"
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' }, { pop: true })}
    />
  );
}
