import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { createNavigationTheme } from '@/constants/theme';

import { navigationRef } from './navigationRef';
import { RootStackNavigator } from './RootStackNavigator';
import { useInvitationLinks } from './useInvitationLinks';
import { useSignInOnExpiry } from './useSignInOnExpiry';

export function NavigationRoot(): ReactElement {
  const theme = useAppTheme();
  useInvitationLinks();
  useSignInOnExpiry();

  return (
    <NavigationContainer ref={navigationRef} theme={createNavigationTheme(theme)}>
      {/* A host at this depth lets dialogs use the session and the navigator. */}
      <OverlayHost>
        <RootStackNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
}
