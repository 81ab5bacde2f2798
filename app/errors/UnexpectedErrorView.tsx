import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';

import { ErrorView } from './ErrorView';

export function UnexpectedErrorView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ErrorView
      icon="alert-outline"
      title="Something went wrong"
      message="Your saved answers and photos are still on this phone."
    >
      <Button label="Restart Bluetag" icon="restart" onPress={() => resetErrorBoundary()} />
    </ErrorView>
  );
}
