import type { IconName } from '@/components/ui/Icon';
import { FAILED_PHOTO_ATTEMPT_COUNT } from '@/constants/limits';
import type { Tone } from '@/constants/theme';
import type { Photo } from '@/lib/photos/photoRows';

interface PhotoStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function getPhotoStatus({ uploadState, attempts, rejectReason }: Photo): PhotoStatus {
  if (rejectReason !== null) return { label: 'Not accepted', icon: 'close-thick', tone: 'error' };
  switch (uploadState) {
    case 'queued':
      return { label: 'Waiting to upload', icon: 'arrow-up-bold', tone: 'warning' };
    case 'uploading':
      return { label: 'Uploading', icon: 'cloud-upload', tone: 'primary' };
    case 'uploaded':
      return { label: 'Uploaded', icon: 'check-bold', tone: 'success' };
    case 'failed':
      return attempts < FAILED_PHOTO_ATTEMPT_COUNT
        ? { label: 'Waiting to retry', icon: 'refresh', tone: 'warning' }
        : { label: 'Upload failed', icon: 'exclamation-thick', tone: 'error' };
  }
}
