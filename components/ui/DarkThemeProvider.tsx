import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { DARK_THEME } from '@/constants/theme';

/** Applies the dark theme to `children`, whatever the system's colour scheme. */
export function DarkThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>;
}
