import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';

import {
  DEFAULT_DWELL_MINUTES,
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
} from '../../../domain/itinerary/limits';
import type {Schedule} from '../../../domain/itinerary/schedule';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {editDraft} from '../../../redux/route/draftThunks';
import {selectDraft} from '../../../redux/routeSlice';
import {spacing} from '../../../styles/tokens';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';
import {SwitchRow} from '../../../ui/SwitchRow';
import {Text} from '../../../ui/Text';
import type {RouteBuilder} from './useRouteBuilder';
import {useRouteClock} from './useRouteClock';

interface StopListFooterProps {
  builder: RouteBuilder;
  schedule: Schedule;
}

/** The rows below the stops. */
export function StopListFooter({
  builder,
  schedule,
}: StopListFooterProps): ReactElement {
  const {t} = useTranslation('route');
  const {formatDuration} = useFormatters();
  const getClockTime = useRouteClock();
  const dispatch = useAppDispatch();
  const {availableMinutes, returnsToStart} = useAppSelector(selectDraft);
  const {stops, returnLeg, totalMinutes} = schedule;
  const isFull = stops.length >= MAX_STOP_COUNT;
  const freeMinutes = availableMinutes - totalMinutes;
  return (
    <View style={styles.footer}>
      {stops.length < MIN_STOP_COUNT && (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {t('notices.tooFew', {count: MIN_STOP_COUNT})}
        </Text>
      )}
      <Divider horizontalInset />
      {isFull ? (
        <Notice
          icon="information-circle-outline"
          message={t('add.full', {count: MAX_STOP_COUNT})}
          style={styles.notice}
        />
      ) : (
        <ListRow
          icon="add"
          label={t('stop.add')}
          onPress={() => builder.setOverlay('addStop')}
        />
      )}
      {!isFull && freeMinutes > DEFAULT_DWELL_MINUTES && (
        <ListRow
          icon="sparkles-outline"
          label={t('plan.label')}
          description={
            builder.isPlanning
              ? t('plan.planning')
              : t('plan.fill', {duration: formatDuration(freeMinutes)})
          }
          isDisabled={builder.isPlanning}
          onPress={builder.planDay}
        />
      )}
      <SwitchRow
        icon="return-down-back-outline"
        label={t('return.label')}
        description={
          returnLeg
            ? t('return.details', {
                duration: formatDuration(returnLeg.minutes),
                time: getClockTime(totalMinutes).text,
              })
            : undefined
        }
        isOn={returnsToStart}
        onChange={isOn => dispatch(editDraft({returnsToStart: isOn}))}
      />
      <Text variant="caption" color="textSecondary" style={styles.notice}>
        {t('notices.estimate')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.sm, paddingBottom: spacing.xl},
  hint: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  notice: {marginHorizontal: spacing.lg, marginTop: spacing.sm},
});
