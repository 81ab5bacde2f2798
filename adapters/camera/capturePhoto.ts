import type { CameraView } from 'expo-camera';

import { fileStore } from '../fileStore';
import { resizePhoto } from './resizePhoto';

/** Returns the URI of the resized photo, and deletes the full-size capture. */
export async function capturePhoto(cameraView: CameraView | null): Promise<string> {
  if (!cameraView) throw new Error('cannot capture a photo: cameraView is not mounted');
  const capture = await cameraView.takePictureAsync();
  try {
    return await resizePhoto(capture.uri);
  } finally {
    await fileStore.deleteTemporaryFile(capture.uri);
  }
}
