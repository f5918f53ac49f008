import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppSelector} from '../../redux/hooks';
import {selectPlan, selectSchedule} from '../../redux/route/selectors';
import {selectWalk} from '../../redux/routeSlice';
import {spacing} from '../../styles/tokens';
import {BuilderMap} from './builder/BuilderMap';
import {BuilderSheet} from './builder/BuilderSheet';
import {EmptyRoutePanel} from './builder/EmptyRoutePanel';
import {useRouteBuilder} from './builder/useRouteBuilder';
import {TRAY_HEIGHT, WalkTray} from './RouteTray';
import {BuilderOverlays} from './sheets/BuilderOverlays';

export function RouteScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const builder = useRouteBuilder();
  const plan = useAppSelector(selectPlan);
  const schedule = useAppSelector(selectSchedule);
  const isWalking = useAppSelector(state => selectWalk(state) !== null);
  // The sheet has its own button for the walk of the draft.
  const showsTray = isWalking && !builder.isWalkResumable;
  const [coveredHeight, setCoveredHeight] = useState(0);
  const trayTop = insets.top + spacing.sm;
  return (
    <View style={styles.screen}>
      <BuilderMap
        plan={plan}
        topInset={showsTray ? trayTop + TRAY_HEIGHT : insets.top}
        bottomInset={coveredHeight}
      />
      {showsTray && (
        <View style={[styles.tray, {top: trayTop}]}>
          <WalkTray />
        </View>
      )}
      {schedule === null ? (
        <EmptyRoutePanel builder={builder} onHeightChange={setCoveredHeight} />
      ) : (
        <BuilderSheet
          builder={builder}
          schedule={schedule}
          onHeightChange={setCoveredHeight}
        />
      )}
      <BuilderOverlays builder={builder} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  tray: {position: 'absolute', left: spacing.lg, right: spacing.lg},
});
