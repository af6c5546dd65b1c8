import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext(null);

/** Draws sheets above `children`, which TalkBack ignores while one is open. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would move the native screens to another parent at each change.
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet() {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
