import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/limits';

/**
 * A footer that ignores touches for DOUBLE_TAP_INTERVAL_MS after it mounts. The submit flow's main
 * buttons share one position, so a double tap would otherwise also press the next screen's button.
 */
export function GuardedFooter({ children }: PropsWithChildren): ReactElement {
  const [isTouchable, setIsTouchable] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ScreenFooter style={{ pointerEvents: isTouchable ? 'auto' : 'none' }}>{children}</ScreenFooter>
  );
}
