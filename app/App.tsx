import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { type Services, ServicesContext } from '@/contexts/ServicesContext';
import { reportError } from '@/lib/device/reportError';

import { UnexpectedErrorView } from './errors/UnexpectedErrorView';
import { SessionRoot } from './SessionRoot';
import { StateProviders } from './StateProviders';
import { UiProviders } from './UiProviders';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  function handleError(error: unknown): void {
    reportError(services.adapters.crashReporter, 'render_failed', error);
    hideSplashScreen();
  }

  return (
    <ServicesContext value={services}>
      <UiProviders>
        <ErrorBoundary FallbackComponent={UnexpectedErrorView} onError={handleError}>
          <StateProviders>
            <SessionRoot />
          </StateProviders>
        </ErrorBoundary>
      </UiProviders>
    </ServicesContext>
  );
}
