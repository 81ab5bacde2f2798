import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionController } from '@/contexts/SessionContext';
import { parseInvitationEmail } from '@/lib/auth/signInInput';

import { navigationRef } from './navigationRef';

/** Handles the invitation link that launched the app, and each one opened while it runs. */
export function useInvitationLinks(): void {
  const { linking } = useServices().adapters;
  const { session } = useSessionController();
  const { showToast } = useToast();

  const handleUrl = useEffectEvent((url: string | null) => {
    const email = url && parseInvitationEmail(url);
    if (!email) return;

    if (session?.user.email === email && session.sync.getState().failure !== 'session_expired') {
      showToast({ message: 'You are already signed in. Checking for new projects.' });
      void session.sync.syncNow();
    } else {
      navigationRef.navigate('SignIn', { email });
    }
  });

  useEffect(() => {
    void linking.getInitialUrl().then((url) => handleUrl(url));
    return linking.subscribe((url) => handleUrl(url));
  }, [linking]);
}
