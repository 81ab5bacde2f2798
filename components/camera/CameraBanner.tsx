import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MaxTextScaleContext } from '@/components/ui/MaxTextScaleContext';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/theme';

interface CameraBannerProps {
  tone?: 'error' | 'warning';
  title: string;
  message: string;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** An announced banner over the camera's image. It does not scroll, so its text size is capped. */
export function CameraBanner({ tone = 'error', ...bannerProps }: CameraBannerProps): ReactElement {
  useAnnouncement(`${bannerProps.title}. ${bannerProps.message}`);

  return (
    <MaxTextScaleContext value={MAX_FIXED_TEXT_SCALE}>
      <Banner
        tone={tone}
        icon={tone === 'error' ? 'alert-circle-outline' : 'alert-outline'}
        {...bannerProps}
      />
    </MaxTextScaleContext>
  );
}
