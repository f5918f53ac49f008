import type {ReactElement, ReactNode} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {durationsMs, spacing} from '../../../styles/tokens';
import {useExitTransition} from '../../../ui/overlay/useExitTransition';
import {FilterChips} from './FilterChips';
import {SearchButton} from './SearchButton';

interface MapHeaderProps {
  /** False gives the space above the Place sheet to the map. */
  isVisible: boolean;
  /** Reports the search field and the chips, from the top of the screen. */
  onLayout(event: LayoutChangeEvent): void;
  /** Centred below the chips. */
  children: ReactNode;
}

export function MapHeader({
  isVisible,
  onLayout,
  children,
}: MapHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMounted = useExitTransition(isVisible, true);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {duration: durationsMs.short}),
  }));
  return (
    <Animated.View style={[styles.header, fadeStyle]}>
      {isMounted && (
        <>
          <View
            onLayout={onLayout}
            style={[styles.fields, {paddingTop: insets.top + spacing.sm}]}>
            <SearchButton />
            <FilterChips />
          </View>
          {children}
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  fields: {pointerEvents: 'box-none'},
});
