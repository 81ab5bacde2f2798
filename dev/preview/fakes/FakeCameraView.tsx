import type { ReactElement } from 'react';

import { getSettings } from '../previewSettings';

interface FakeCameraViewProps {
  imageUri: string;
  isTorchOn: boolean;
  onReady?(): void;
}

export function FakeCameraView({
  imageUri,
  isTorchOn,
  onReady,
}: FakeCameraViewProps): ReactElement {
  if (getSettings().shouldFailRender) throw new Error('render failed: shouldFailRender is set');

  return (
    <img
      src={imageUri}
      alt=""
      onLoad={() => onReady?.()}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: `brightness(${isTorchOn ? 1.15 : 0.85})`,
      }}
    />
  );
}
