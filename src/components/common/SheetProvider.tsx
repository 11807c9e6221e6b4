import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Counts a sheet as open, and returns the function that counts it as closed. */
const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Hosts the sheets, and hides the screens behind an open one from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

export function useSheetRegistration(): void {
  const registerSheet = useContext(RegisterSheetContext);
  useEffect(() => registerSheet?.(), [registerSheet]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
