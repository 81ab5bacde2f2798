import { use } from 'react';

import { type ToastControls, ToastControlsContext } from './ToastProvider';

export function useToast(): ToastControls {
  return use(ToastControlsContext);
}
