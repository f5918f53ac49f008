import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const ChangeOverlayCountContext = createContext<(delta: number) => void>(
  () => undefined,
);

/** Hosts sheets and dialogs, and hides `children` from screen readers behind them. */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const [changeOverlayCount] = useState(
    () => (delta: number) => setOverlayCount(count => count + delta),
  );
  const isCovered = overlayCount > 0;
  return (
    <ChangeOverlayCountContext value={changeOverlayCount}>
      <Portal.Host>
        <View
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </ChangeOverlayCountContext>
  );
}

/** Confines screen readers to the overlays while `isOpen`. */
export function useOverlayFocus(isOpen: boolean): void {
  const changeOverlayCount = useContext(ChangeOverlayCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [isOpen, changeOverlayCount]);
}

const styles = StyleSheet.create({content: {flex: 1}});
