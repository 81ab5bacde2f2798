import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useSessionController } from '@/contexts/SessionContext';
import type { SignInFailure } from '@/lib/auth/signInFailure';

interface FailureBannerProps {
  failure: SignInFailure;
}

/** Explains a failure that is not caused by a field's value. */
export function FailureBanner({ failure }: FailureBannerProps): ReactElement {
  const { session } = useSessionController();
  const bannerProps = getBannerProps(failure, session === null);
  useAnnouncement(bannerProps.title);

  return <Banner {...bannerProps} />;
}

function getBannerProps(
  failure: SignInFailure,
  isFirstSignIn: boolean,
): ComponentProps<typeof Banner> {
  switch (failure) {
    case 'offline':
      return {
        tone: 'info',
        icon: 'cloud-off-outline',
        title: isFirstSignIn ? 'Connect to sign in for the first time' : 'Connect to sign in',
        message: 'After that, Bluetag works with no signal.',
      };
    case 'timeout':
      return {
        tone: 'errorContainer',
        icon: 'timer-sand',
        title: 'That took too long',
        message: 'The signal may be weak here.',
      };
    case 'rate_limited':
      return {
        tone: 'errorContainer',
        icon: 'clock-alert-outline',
        title: 'Too many attempts',
        message: 'Wait a while before you try again. A code we already sent works for 10 minutes.',
      };
    default:
      return {
        tone: 'errorContainer',
        icon: 'alert-outline',
        title: 'Something went wrong',
        message: 'Wait a moment and try again.',
      };
  }
}
