import type { ReactElement } from 'react';

import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

interface ErrorMessageProps {
  message: string;
}

export function ErrorMessage({ message }: ErrorMessageProps): ReactElement {
  useAnnouncement(message);

  return (
    <IconText role="alert" icon="alert-circle-outline" variant="secondaryStrong" color="error">
      {message}
    </IconText>
  );
}
