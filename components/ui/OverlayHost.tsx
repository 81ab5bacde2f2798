import { noop } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

/** Draws overlays above `children`, which screen readers cannot reach while one is open. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        {/* A flattened view would reparent the native screens when aria-hidden changes. */}
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
