import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { UiProviders } from '@/app/UiProviders';
import { useAppFonts } from '@/app/useAppFonts';

import { PreviewPage } from './PreviewPage';

const queryClient = new QueryClient();

function PreviewRoot(): ReactElement {
  const areFontsReady = useAppFonts();

  return (
    <QueryClientProvider client={queryClient}>
      <UiProviders>{areFontsReady && <PreviewPage />}</UiProviders>
    </QueryClientProvider>
  );
}

export function showPreviewPage(): void {
  registerRootComponent(PreviewRoot);
}
