import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { CameraScreen } from '@/app/camera/CameraScreen';
import { ChecklistScreen } from '@/app/checklist/ChecklistScreen';
import { FirstSyncScreen } from '@/app/first-sync/FirstSyncScreen';
import { PhotoViewerScreen } from '@/app/photo-viewer/PhotoViewerScreen';
import { ProjectDetailScreen } from '@/app/project-detail/ProjectDetailScreen';
import { ReferenceViewerScreen } from '@/app/reference-viewer/ReferenceViewerScreen';
import { ScannerScreen } from '@/app/scanner/ScannerScreen';
import { SignInScreen } from '@/app/sign-in/SignInScreen';
import { SubmitConfirmationScreen } from '@/app/submit-confirmation/SubmitConfirmationScreen';
import { SubmitReceiptScreen } from '@/app/submit-receipt/SubmitReceiptScreen';
import { DarkThemeProvider } from '@/components/ui/DarkThemeProvider';
import { useSessionController } from '@/contexts/SessionContext';
import { selectSessionStatus } from '@/store/sessionSlice';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every route is a card: a native modal would cover the portal that draws dialogs. */
export function RootStackNavigator(): ReactElement {
  const { session } = useSessionController();
  const status = useSelector(selectSessionStatus);
  // A new key removes the open routes, so one user never sees another's screens.
  const navigationKey = `${status}:${session?.user.id}`;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={navigationKey}>
        {session && status === 'first_sync' && (
          <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
        )}
        {session && status === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
            <Stack.Screen name="Checklist" component={ChecklistScreen} />
            <Stack.Screen name="SubmitConfirmation" component={SubmitConfirmationScreen} />
            <Stack.Screen name="SubmitReceipt" component={SubmitReceiptScreen} />
            <Stack.Group
              screenLayout={({ children }) => <DarkThemeProvider>{children}</DarkThemeProvider>}
            >
              <Stack.Screen name="Scanner" component={ScannerScreen} />
              <Stack.Screen name="Camera" component={CameraScreen} />
              {/* A back swipe from anywhere on the screen would compete with panning and paging. */}
              <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
                <Stack.Screen name="ReferenceViewer" component={ReferenceViewerScreen} />
                <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
              </Stack.Group>
            </Stack.Group>
          </>
        )}
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
