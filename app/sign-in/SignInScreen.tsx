import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionController } from '@/contexts/SessionContext';

import { SignInSteps } from './SignInSteps';

export function SignInScreen({ route, navigation }: RootStackScreenProps<'SignIn'>): ReactElement {
  const { sessionManager } = useServices();
  const { session } = useSessionController();
  const { data: inactiveAccounts } = useQuery({
    queryKey: ['inactiveAccounts'],
    queryFn: sessionManager.listInactiveAccounts,
    gcTime: 0,
  });

  function closeScreen(): void {
    // When another user has signed in, the navigator has already removed this route.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!inactiveAccounts) return <Screen background="surface" />;

  const initialEmail = route.params?.email ?? session?.user.email ?? inactiveAccounts[0]?.email;

  return (
    <Screen background="surface">
      <SignInSteps
        key={route.params?.email}
        initialEmail={initialEmail ?? ''}
        inactiveAccounts={inactiveAccounts}
        onClose={session ? closeScreen : undefined}
      />
    </Screen>
  );
}
