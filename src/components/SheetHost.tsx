import {
  createContext,
  type PropsWithChildren,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStyles } from './SheetHost.styles';

/** Keeps VoiceOver and TalkBack out of the content under a sheet or a dialog. */
export function ModalBackground({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>) {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={useStyles().fill}
    >
      {children}
    </View>
  );
}

const SheetCountContext = createContext<(update: (openCount: number) => number) => void>(() => {
  throw new Error('SheetPortal requires a SheetHost ancestor');
});

export function SheetHost({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SheetCountContext.Provider value={setOpenCount}>
      <Portal.Host>
        <ModalBackground isCovered={openCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </SheetCountContext.Provider>
  );
}

/** Renders `children` above the content of the `SheetHost`. */
export function SheetPortal({ children }: PropsWithChildren) {
  const setOpenCount = useContext(SheetCountContext);
  useLayoutEffect(() => {
    setOpenCount(openCount => openCount + 1);
    return () => setOpenCount(openCount => openCount - 1);
  }, [setOpenCount]);
  return <Portal>{children}</Portal>;
}
