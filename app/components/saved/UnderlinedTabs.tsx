import {type ReactElement, useEffect, useRef, useState} from 'react';
import {type LayoutRectangle, ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useTheme} from '../../styles/theme';
import {maxFontScales, sizes, spacing} from '../../styles/tokens';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import type {Option} from '../../ui/types';
import {TabUnderline} from './TabUnderline';

const ROW_PADDING = spacing.md;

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
  const [visibleWidth, setVisibleWidth] = useState(0);
  const selectedLayout: LayoutRectangle | undefined =
    tabLayouts[options.findIndex(option => option.value === value)];

  // Centres the selected tab, so that both of its neighbours can be tapped.
  useEffect(() => {
    if (selectedLayout) {
      const centerX = ROW_PADDING + selectedLayout.x + selectedLayout.width / 2;
      scrollView.current?.scrollTo({
        x: Math.max(0, centerX - visibleWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedLayout, visibleWidth, isMotionReduced]);

  return (
    <View>
      <View style={[styles.baseline, {backgroundColor: colors.divider}]} />
      <ScrollView
        ref={scrollView}
        horizontal
        onLayout={({nativeEvent}) => setVisibleWidth(nativeEvent.layout.width)}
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
                onPress={() => onChange(option.value)}
                style={styles.tab}>
                <Text
                  variant="secondaryStrong"
                  maxFontSizeMultiplier={maxFontScales.title}
                  color={isSelected ? 'accentText' : 'textSecondary'}>
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
          {selectedLayout && <TabUnderline layout={selectedLayout} />}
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
  content: {flexGrow: 1, paddingHorizontal: ROW_PADDING},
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
