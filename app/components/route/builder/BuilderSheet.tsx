import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import type {Schedule} from '../../../domain/itinerary/schedule';
import {useTheme} from '../../../styles/theme';
import {maxFontScales, spacing} from '../../../styles/tokens';
import {ButtonBar} from '../../../ui/ButtonBar';
import {SheetFrame} from '../../../ui/overlay/SheetFrame';
import {useLayoutHeight} from '../../../ui/useLayoutHeight';
import {StopListFooter} from './StopListFooter';
import {RouteNotices} from './RouteNotices';
import {RouteOptions} from './RouteOptions';
import {RouteSummary} from './RouteSummary';
import {StopList} from './StopList';
import {SummaryContext, SummaryHandle} from './SummaryHandle';
import type {RouteBuilder} from './useRouteBuilder';
import {DEFAULT_SNAP_INDEX, useSheetLayout} from './useSheetLayout';

interface BuilderSheetProps {
  builder: RouteBuilder;
  schedule: Schedule;
  /** Reports the height of the map that the sheet and its buttons cover, up to the default height. */
  onHeightChange(height: number): void;
}

/** Only its top drags the sheet, so that the list scrolls and reorders at every height. */
export function BuilderSheet({
  builder,
  schedule,
  onHeightChange,
}: BuilderSheetProps): ReactElement {
  const {t} = useTranslation('route');
  const {colors} = useTheme();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const {hiddenHeight, ...layout} = useSheetLayout();
  const [buttonsHeight, onButtonsLayout] = useLayoutHeight(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const dividerColor = isScrolled ? colors.divider : colors.transparent;
  const coveredHeight = layout.coveredHeight + buttonsHeight;
  useEffect(
    () => onHeightChange(coveredHeight),
    [coveredHeight, onHeightChange],
  );

  const {isOrderConfirmed, hasEnoughStops} = builder;
  return (
    <>
      <View onLayout={layout.onAreaLayout} style={styles.area}>
        <SummaryContext
          value={
            <View onLayout={layout.onSummaryLayout}>
              <RouteSummary builder={builder} schedule={schedule} />
            </View>
          }>
          <SheetFrame
            key={layout.sheetKey}
            index={DEFAULT_SNAP_INDEX}
            snapPoints={layout.snapPoints}
            animateOnMount={false}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            handleComponent={SummaryHandle}
            onChange={layout.onSnap}>
            <Animated.ScrollView
              ref={scrollRef}
              onScroll={({nativeEvent}) =>
                setIsScrolled(nativeEvent.contentOffset.y > 0)
              }
              style={[styles.list, {borderColor: dividerColor}]}
              contentContainerStyle={{paddingBottom: hiddenHeight}}>
              <View style={styles.options}>
                <RouteOptions onOpen={builder.setOverlay} />
                <RouteNotices
                  schedule={schedule}
                  onChangeHours={() => builder.setOverlay('hours')}
                />
              </View>
              <StopList
                schedule={schedule}
                scrollRef={scrollRef}
                hiddenHeight={hiddenHeight}
              />
              <StopListFooter builder={builder} schedule={schedule} />
            </Animated.ScrollView>
          </SheetFrame>
        </SummaryContext>
      </View>
      <View
        onLayout={onButtonsLayout}
        style={[
          styles.buttons,
          {backgroundColor: colors.surface, borderColor: colors.divider},
        ]}>
        <ButtonBar
          buttons={[
            {
              icon: 'sparkles',
              label: t('optimize.label'),
              variant: isOrderConfirmed ? 'secondary' : 'filled',
              isDisabled: !hasEnoughStops,
              maxFontSizeMultiplier: maxFontScales.toolbar,
              onPress: builder.optimizeOrder,
            },
            {
              icon: 'walk',
              label: t(builder.isWalkResumable ? 'walk.resume' : 'walk.start'),
              variant: isOrderConfirmed ? 'filled' : 'secondary',
              isDisabled: !hasEnoughStops,
              maxFontSizeMultiplier: maxFontScales.toolbar,
              onPress: builder.requestWalk,
            },
          ]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, pointerEvents: 'box-none'},
  list: {borderTopWidth: StyleSheet.hairlineWidth},
  options: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  buttons: {borderTopWidth: StyleSheet.hairlineWidth},
});
