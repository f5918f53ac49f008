import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import {type AccessibilityProps, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

/** Puts an overlay on top of the stack, and returns the function that removes it. */
type PushOverlay = (id: string) => () => void;

const PushOverlayContext = createContext<PushOverlay>(() => () => undefined);
const TopOverlayContext = createContext<string | undefined>(undefined);

/** Returns the props that hide a view from VoiceOver and TalkBack while `isCovered`. */
export function getCoveredProps(isCovered: boolean): AccessibilityProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** Hosts sheets and dialogs, and hides `children` from screen readers behind them. */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const [overlayIds, setOverlayIds] = useState<readonly string[]>([]);
  const pushOverlay = useCallback<PushOverlay>(id => {
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, []);
  return (
    <PushOverlayContext value={pushOverlay}>
      <TopOverlayContext value={overlayIds[overlayIds.length - 1]}>
        <Portal.Host>
          <View
            {...getCoveredProps(overlayIds.length > 0)}
            collapsable={false}
            style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </TopOverlayContext>
    </PushOverlayContext>
  );
}

/** Keeps an overlay in the stack while `isOpen`, and returns whether it is on top. */
export function useOverlayStack(isOpen: boolean): boolean {
  const id = useId();
  const pushOverlay = useContext(PushOverlayContext);
  useEffect(
    () => (isOpen ? pushOverlay(id) : undefined),
    [id, isOpen, pushOverlay],
  );
  return useContext(TopOverlayContext) === id;
}

const styles = StyleSheet.create({content: {flex: 1}});
