import { noop } from 'es-toolkit';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';

const TOAST_DURATION_MS = 4000;
/** Applies to a toast that reports an error or offers an action. */
const LONG_TOAST_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: 'inverse' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  /** Replaces the current toast. */
  showToast: (toast: ToastOptions) => void;
  hideToast: () => void;
}

// Two contexts, so that showing a toast does not render the components that can show one.
export const CurrentToastContext = createContext<ToastOptions | null>(null);
export const ToastControlsContext = createContext<ToastControls>({
  showToast: noop,
  hideToast: noop,
});

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return;
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timer = setTimeout(
      () => setToast(null),
      isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}
