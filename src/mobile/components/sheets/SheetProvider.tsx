import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);

/**
 * Hosts the sheets, and hides `children` from screen readers while one is open.
 * React Native's `View` ignores `aria-modal`.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <OpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise each change of `isCovered` would move the native screens to another parent.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

export function useRegisterOpenSheet(isOpen: boolean): void {
  const setOpenCount = use(OpenCountContext);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenCount?.(count => count + 1);
    return () => setOpenCount?.(count => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
