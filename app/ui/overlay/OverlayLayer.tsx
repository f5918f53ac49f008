import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {AccessibilityInfo, StyleSheet, type Text, View} from 'react-native';

import {durationsMs} from '../../styles/tokens';
import {useBackButton} from '../useBackButton';
import {getCoveredProps, useOverlayStack} from './OverlayHost';

const IsOnTopContext = createContext(false);

interface OverlayLayerProps {
  /** False during the exit animation. */
  isOpen: boolean;
  /** Called by the Android back button and VoiceOver's escape gesture. */
  onClose(): void;
  label: string;
  children: ReactNode;
}

/** The root of an overlay inside its Portal. Screen readers reach only the top one. */
export function OverlayLayer({
  isOpen,
  onClose,
  label,
  children,
}: OverlayLayerProps): ReactElement {
  const isOnTop = useOverlayStack(isOpen);
  useBackButton(isOpen, onClose);
  return (
    <View
      {...getCoveredProps(!isOnTop)}
      role="dialog"
      aria-label={label}
      aria-hidden={isOpen ? undefined : true}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isOpen ? styles.open : styles.closing]}>
      <IsOnTopContext value={isOnTop}>{children}</IsOnTopContext>
    </View>
  );
}

/** Returns the ref for an overlay's title, which screen readers focus whenever the overlay comes on top. */
export function useTitleFocus(): RefObject<Text | null> {
  const titleRef = useRef<Text>(null);
  const isOnTop = useContext(IsOnTopContext);
  useEffect(() => {
    if (!isOnTop) {
      return undefined;
    }
    // A view that is still off screen cannot take the focus.
    const timer = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
      }
    }, durationsMs.medium);
    return () => clearTimeout(timer);
  }, [isOnTop]);
  return titleRef;
}

const styles = StyleSheet.create({
  open: {pointerEvents: 'box-none'},
  closing: {pointerEvents: 'none'},
});
