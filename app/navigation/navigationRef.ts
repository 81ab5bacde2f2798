import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigates in response to events that belong to no screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
