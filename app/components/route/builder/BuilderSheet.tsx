import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Schedule} from '../../../domain/itinerary/schedule';
import {useTheme} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';
import {SheetFrame} from '../../../ui/overlay/SheetFrame';
import {ButtonBar} from '../ButtonBar';
import {useLayoutHeight} from '../useLayoutHeight';
import {RouteExtras} from './RouteExtras';
import {RouteNotices} from './RouteNotices';
import {RouteOptions} from './RouteOptions';
import {RouteSummary} from './RouteSummary';
import {StopList} from './StopList';
import {SummaryContext, SummaryHandle} from './SummaryHandle';
import type {RouteBuilder} from './useRouteBuilder';

const HANDLE_HEIGHT = 22;
/** The resting sheet takes this share of its area, but shows at least a few stops. */
const RESTING_SHARE = 0.55;
const MIN_RESTING_LIST_HEIGHT = 190;
const RESTING_INDEX = 1;

interface BuilderSheetProps {
  builder: RouteBuilder;
  schedule: Schedule;
  /** Reports the height of the map that the sheet and its buttons cover, up to the resting height. */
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
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [areaHeight, onAreaLayout] = useLayoutHeight(
    useWindowDimensions().height,
  );
  const [summaryHeight, onSummaryLayout] = useLayoutHeight(0);
  const [buttonsHeight, onButtonsLayout] = useLayoutHeight(0);
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);

  const fullHeight = areaHeight - insets.top - spacing.sm;
  const collapsedHeight = HANDLE_HEIGHT + summaryHeight;
  const restingHeight = Math.min(
    fullHeight - 1,
    Math.max(
      areaHeight * RESTING_SHARE,
      collapsedHeight + MIN_RESTING_LIST_HEIGHT,
    ),
  );
  const snapPoints = [collapsedHeight, restingHeight, fullHeight];
  const hiddenHeight = fullHeight - snapPoints[snapIndex];
  const coveredHeight =
    snapPoints[Math.min(snapIndex, RESTING_INDEX)] + buttonsHeight;
  useEffect(
    () => onHeightChange(coveredHeight),
    [coveredHeight, onHeightChange],
  );

  const {isOrderSettled, hasEnoughStops} = builder;
  return (
    <>
      <View onLayout={onAreaLayout} style={styles.area}>
        <SummaryContext
          value={
            <View onLayout={onSummaryLayout}>
              <RouteSummary builder={builder} schedule={schedule} />
            </View>
          }>
          <SheetFrame
            index={RESTING_INDEX}
            snapPoints={snapPoints}
            animateOnMount={false}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            handleComponent={SummaryHandle}
            onChange={index => setSnapIndex(Math.max(0, index))}>
            <Animated.ScrollView
              ref={scrollRef}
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
              <RouteExtras builder={builder} schedule={schedule} />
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
              variant: isOrderSettled ? 'secondary' : 'filled',
              isDisabled: !hasEnoughStops,
              onPress: builder.optimizeOrder,
            },
            {
              icon: 'walk',
              label: t('walk.start'),
              variant: isOrderSettled ? 'filled' : 'secondary',
              isDisabled: !hasEnoughStops,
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
  options: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  buttons: {borderTopWidth: StyleSheet.hairlineWidth},
});
