import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getDepartureMs, getWalkProgress} from '../../../domain/itinerary/walk';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppDispatch} from '../../../redux/hooks';
import {placeSelected} from '../../../redux/selectionSlice';
import {maxFontScales, radii, sizes, spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {ClampedText} from '../../../ui/ClampedText';
import {MapPanel} from '../../../ui/MapPanel';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';
import {useIsLargeText} from '../../../ui/useIsLargeText';
import {PlaceMarkIcons} from '../../place/PlaceMarkIcons';
import {PlacePhoto} from '../../place/PlacePhoto';
import {useCurrentMinuteMs} from '../useCurrentMinuteMs';
import {useIsNarrowScreen} from '../useIsNarrowScreen';
import {WriteFailureNotice} from '../WriteFailureNotice';
import type {WalkPanelProps} from './types';
import {useStopActions} from './useStopActions';
import {useWalkProgress} from './useWalkProgress';
import {WalkCompass} from './WalkCompass';
import {WalkHeader} from './WalkHeader';
import {WalkStatus} from './WalkStatus';

/** Its state belongs to one stop, so give it `stopIndex` as its key. */
export function StopPanel({
  walk,
  stopIndex,
  ...panelProps
}: WalkPanelProps & {stopIndex: number}): ReactElement {
  const {t} = useTranslation('route');
  const {formatTime} = useFormatters();
  const dispatch = useAppDispatch();
  const photoSize = useIsNarrowScreen() ? 60 : 88;
  const isLargeText = useIsLargeText();
  const stop = walk.stops[stopIndex];
  const followingStop = walk.stops[stopIndex + 1];
  const nowMs = useCurrentMinuteMs();
  const measuredProgress = useWalkProgress(walk);
  const {hasArrived, buttons, secondaryAction} = useStopActions(
    walk,
    stop.place,
    measuredProgress,
  );
  const progress = hasArrived
    ? getWalkProgress(walk, stop.place, nowMs)
    : measuredProgress;
  return (
    <MapPanel {...panelProps} buttons={buttons}>
      <WalkHeader
        walk={walk}
        label={t('stop.position', {
          number: stopIndex + 1,
          total: walk.stops.length,
        })}
      />
      <View style={styles.row}>
        <Touchable
          onPress={() => dispatch(placeSelected(stop.place))}
          style={[styles.row, styles.fill]}>
          {!isLargeText && (
            <PlacePhoto
              place={stop.place}
              iconSize={34}
              style={[styles.photo, {width: photoSize, height: photoSize}]}
            />
          )}
          <View style={styles.fill}>
            <ClampedText
              variant="cardTitle"
              numberOfLines={3}
              maxFontSizeMultiplier={maxFontScales.title}>
              {stop.place.title}
            </ClampedText>
            <Text variant="caption" color="textSecondary">
              {hasArrived
                ? t('walk.leaveAt', {
                    time: formatTime(new Date(getDepartureMs(stop))),
                  })
                : t('walk.arriveAt', {
                    time: formatTime(new Date(stop.arriveAtMs)),
                  })}
            </Text>
            <View style={styles.marks}>
              <PlaceMarkIcons place={stop.place} />
            </View>
          </View>
        </Touchable>
        <WalkCompass progress={progress} hasArrived={hasArrived} />
      </View>
      <WriteFailureNotice />
      <WalkStatus progress={progress} />
      <View style={[styles.row, styles.following]}>
        <ClampedText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.fill}>
          {followingStop
            ? t('walk.following', {
                title: followingStop.place.title,
                time: formatTime(new Date(followingStop.arriveAtMs)),
              })
            : t('walk.lastStop')}
        </ClampedText>
        {secondaryAction && (
          <Button
            {...secondaryAction}
            variant="text"
            isCompact
            style={styles.edgeButton}
          />
        )}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  photo: {borderRadius: radii.card},
  edgeButton: {marginRight: -spacing.sm},
  marks: {flexDirection: 'row'},
  following: {minHeight: sizes.touchTarget, marginVertical: -spacing.sm},
});
