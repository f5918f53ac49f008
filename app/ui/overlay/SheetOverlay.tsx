import type BottomSheet from '@gorhom/bottom-sheet';
import type {BottomSheetBackdropProps} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {Keyboard, Pressable, StyleSheet} from 'react-native';
import {Portal} from 'react-native-paper';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';

import {useTheme} from '../../styles/theme';
import {OverlayLayer} from './OverlayLayer';
import {SheetFrame, type SheetFrameProps} from './SheetFrame';
import {useExitTransition} from './useExitTransition';

const CloseSheetContext = createContext<() => void>(() => undefined);

type SheetOverlayProps = Omit<SheetFrameProps, 'ref'> & {
  isOpen: boolean;
  onClose(): void;
  label: string;
  /** The sheet returns to its lowest snap point when this changes. */
  contentKey?: string;
  /** Without a backdrop the screen behind the sheet stays interactive. */
  hasBackdrop?: boolean;
};

function Backdrop({animatedIndex}: BottomSheetBackdropProps): ReactElement {
  const {colors} = useTheme();
  const closeSheet = useContext(CloseSheetContext);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1),
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: colors.backdrop},
        fadeStyle,
      ]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

function MountedSheet({
  isOpen,
  onClose,
  label,
  contentKey,
  hasBackdrop = true,
  ...frameProps
}: SheetOverlayProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      sheet.current?.snapToIndex(0);
    } else {
      sheet.current?.close();
    }
  }, [isOpen, contentKey]);
  return (
    <OverlayLayer isOpen={isOpen} onClose={onClose} label={label}>
      <CloseSheetContext value={onClose}>
        <SheetFrame
          {...frameProps}
          ref={sheet}
          enablePanDownToClose
          backdropComponent={hasBackdrop ? Backdrop : undefined}
          onClose={isOpen ? onClose : undefined}
        />
      </CloseSheetContext>
    </OverlayLayer>
  );
}

/** A dismissible sheet above the whole app. The caller lays out its content. */
export function SheetOverlay(props: SheetOverlayProps): ReactElement | null {
  const {isOpen} = props;
  const mountedProps = useExitTransition(isOpen, props);
  return (
    mountedProps && (
      <Portal>
        <MountedSheet {...mountedProps} isOpen={isOpen} />
      </Portal>
    )
  );
}
