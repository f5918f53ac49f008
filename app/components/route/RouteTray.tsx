import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {isScheduleWalkable} from '../../domain/itinerary/schedule';
import type {RouteStop} from '../../domain/itinerary/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useFormatters} from '../../providers/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectSchedule} from '../../redux/route/selectors';
import {selectDraft, selectWalk} from '../../redux/routeSlice';
import {maxFontScales, radii, spacing} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {useIsLargeText} from '../../ui/useIsLargeText';
import {useSurfaceStyle} from '../../ui/useSurfaceStyle';
import {PhotoStack} from './PhotoStack';

export const TRAY_HEIGHT = 58;

interface TrayProps {
  title: string;
  details: string;
  stops: readonly RouteStop[];
  onPress(): void;
}

function Tray({title, details, stops, onPress}: TrayProps): ReactElement {
  const floatingStyle = useSurfaceStyle('floating');
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${title}, ${details}`}
      onPress={onPress}
      style={[styles.tray, floatingStyle]}>
      {!isLargeText && <PhotoStack stops={stops} />}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.title}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.title}>
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

/** Renders nothing unless a walk is in progress. */
export function WalkTray(): ReactElement | null {
  const {t} = useTranslation('route');
  const {openScreen} = useAppNavigation();
  const walk = useAppSelector(selectWalk);
  if (walk === null) {
    return null;
  }
  const pendingStops = walk.stops.filter(stop => stop.status === 'pending');
  const isLastLeg = pendingStops.length === 0;
  return (
    <Tray
      title={t('tray.walking')}
      details={
        isLastLeg
          ? t('walk.finish')
          : t('tray.next', {title: pendingStops[0].place.title})
      }
      stops={isLastLeg ? walk.stops : pendingStops}
      onPress={() => openScreen('Walk')}
    />
  );
}

function DraftTray(): ReactElement | null {
  const {t} = useTranslation('route');
  const {formatDuration} = useFormatters();
  const {openTab} = useAppNavigation();
  const {stops} = useAppSelector(selectDraft);
  // Null for a route with a leg that nobody would walk, whose total means nothing.
  const totalMinutes = useAppSelector(state => {
    const schedule = selectSchedule(state);
    return schedule && isScheduleWalkable(schedule)
      ? schedule.totalMinutes
      : null;
  });
  if (stops.length === 0) {
    return null;
  }
  const stopCount = t('stopCount', {count: stops.length});
  return (
    <Tray
      title={t('title')}
      details={
        totalMinutes === null
          ? stopCount
          : `${stopCount} · ${formatDuration(totalMinutes)}`
      }
      stops={stops}
      onPress={() => openTab('Route')}
    />
  );
}

/** Shows the walk in progress, or else the draft, or else nothing. It has no outer margins. */
export function RouteTray(): ReactElement {
  const isWalking = useAppSelector(state => selectWalk(state) !== null);
  return isWalking ? <WalkTray /> : <DraftTray />;
}

const styles = StyleSheet.create({
  tray: {
    minHeight: TRAY_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: {flex: 1},
});
