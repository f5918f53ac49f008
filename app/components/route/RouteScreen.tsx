import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppSelector} from '../../redux/hooks';
import {selectPlan, selectSchedule} from '../../redux/route/selectors';
import {selectWalk} from '../../redux/routeSlice';
import {spacing} from '../../styles/tokens';
import {BuilderMap} from './builder/BuilderMap';
import {BuilderSheet} from './builder/BuilderSheet';
import {PlanInvitation} from './builder/PlanInvitation';
import {useRouteBuilder} from './builder/useRouteBuilder';
import {TRAY_HEIGHT, WalkTray} from './RouteTray';
import {BuilderOverlays} from './sheets/BuilderOverlays';

export function RouteScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const builder = useRouteBuilder();
  const plan = useAppSelector(selectPlan);
  const schedule = useAppSelector(selectSchedule);
  const isWalking = useAppSelector(state => selectWalk(state) !== null);
  const [coveredHeight, setCoveredHeight] = useState(0);
  const trayTop = insets.top + spacing.sm;
  return (
    <View style={styles.screen}>
      <BuilderMap
        plan={plan}
        topInset={isWalking ? trayTop + TRAY_HEIGHT : insets.top}
        bottomInset={coveredHeight}
      />
      <View style={[styles.tray, {top: trayTop}]}>
        <WalkTray />
      </View>
      {schedule === null ? (
        <PlanInvitation builder={builder} onHeightChange={setCoveredHeight} />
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
