import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../../styles/theme';
import {durationsMs, radii, shadows, spacing} from '../../styles/tokens';

const INDICATOR_HEIGHT = 5;
export const SHEET_HANDLE_HEIGHT = INDICATOR_HEIGHT + 2 * spacing.sm;

const ANIMATION = {duration: durationsMs.medium};

export type SheetFrameProps = BottomSheetProps & {
  ref?: Ref<BottomSheet>;
  /** Stays at the bottom at every snap point. */
  footer?: ReactNode;
};

// The library takes a footer component and remounts it when its identity changes.
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const footer = useContext(FooterContext);
  return <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>;
}

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        {backgroundColor: colors.surface, borderColor: colors.floatingBorder},
      ]}
    />
  );
}

export function SheetHandle(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, {backgroundColor: colors.track}]} />
    </View>
  );
}

/** A bottom sheet in the app's style, inside its parent. `Sheet` is the modal form. */
export function SheetFrame({footer, ...props}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FooterContext value={footer}>
      <BottomSheet
        // By default the library merges the sheet into one "adjustable" element,
        // which hides its controls from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        topInset={insets.top + spacing.sm}
        footerComponent={footer ? SheetFooter : undefined}
        {...props}
      />
    </FooterContext>
  );
}

const styles = StyleSheet.create({
  // The negative margin leaves only the top of the border on screen.
  background: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  handle: {paddingVertical: spacing.sm, alignItems: 'center'},
  indicator: {width: 38, height: INDICATOR_HEIGHT, borderRadius: 3},
});
