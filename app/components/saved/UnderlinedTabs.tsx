import {type ReactElement, useRef, useState} from 'react';
import {type LayoutRectangle, ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '../../styles/theme';
import {sizes, spacing} from '../../styles/tokens';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import type {Option} from '../../ui/types';
import {TabUnderline} from './TabUnderline';

/** How much of the previous tab stays visible, so that it can be tapped. */
const PREVIOUS_TAB_PEEK = 64;

interface UnderlinedTabsProps<Value> {
  options: ReadonlyArray<Option<Value>>;
  value: Value;
  onChange(value: Value): void;
}

/** Scrolls sideways when the labels do not fit. */
export function UnderlinedTabs<Value>({
  options,
  value,
  onChange,
}: UnderlinedTabsProps<Value>): ReactElement {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>(
    {},
  );
  const selectedIndex = options.findIndex(option => option.value === value);

  function scrollToTab(index: number): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, (tabLayouts[index]?.x ?? 0) - PREVIOUS_TAB_PEEK),
      animated: !isMotionReduced,
    });
  }

  return (
    <View>
      <View style={[styles.baseline, {backgroundColor: colors.divider}]} />
      <ScrollView
        ref={scrollView}
        horizontal
        onLayout={() => scrollToTab(selectedIndex)}
        onContentSizeChange={() => scrollToTab(selectedIndex)}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        <View role="tablist" style={styles.tabs}>
          {options.map((option, index) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="tab"
                aria-selected={isSelected}
                onLayout={({nativeEvent: {layout}}) =>
                  setTabLayouts(layouts => ({...layouts, [index]: layout}))
                }
                onPress={() => {
                  onChange(option.value);
                  scrollToTab(index);
                }}
                style={styles.tab}>
                <Text
                  variant="secondaryStrong"
                  color={isSelected ? 'accentText' : 'textSecondary'}>
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
          {tabLayouts[selectedIndex] && (
            <TabUnderline layout={tabLayouts[selectedIndex]} />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    height: 1,
  },
  content: {flexGrow: 1, paddingHorizontal: spacing.md},
  tabs: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
