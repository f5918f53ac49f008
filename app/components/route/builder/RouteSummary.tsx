import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {
  isScheduleWalkable,
  type Schedule,
} from '../../../domain/itinerary/schedule';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppSelector} from '../../../redux/hooks';
import {
  selectDraftItinerary,
  selectHasUnsavedChanges,
} from '../../../redux/route/selectors';
import {maxFontScales, spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {IconButton} from '../../../ui/IconButton';
import {Tag} from '../../../ui/Tag';
import {Text} from '../../../ui/Text';
import {useIsLargeText} from '../../../ui/useIsLargeText';
import type {RouteBuilder} from './useRouteBuilder';
import {useRouteClock} from './useRouteClock';

interface RouteSummaryProps {
  builder: RouteBuilder;
  schedule: Schedule;
}

/** It does not scroll, so its text scales like a toolbar's. */
export function RouteSummary({
  builder,
  schedule,
}: RouteSummaryProps): ReactElement {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const {formatDistance, formatDuration} = useFormatters();
  const isLargeText = useIsLargeText();
  const getClockTime = useRouteClock();
  const name = useAppSelector(selectDraftItinerary)?.name;
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const isWalkable = isScheduleWalkable(schedule);
  const details = [
    ...(schedule.distanceM > 0 ? [formatDistance(schedule.distanceM)] : []),
    t('stopCount', {count: schedule.stops.length}),
    ...(isWalkable
      ? [t('summary.until', {time: getClockTime(schedule.totalMinutes).time})]
      : []),
  ];
  return (
    <View style={styles.summary}>
      {name !== undefined && (
        <Text
          variant="captionStrong"
          color="accentText"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.toolbar}>
          {name}
        </Text>
      )}
      <View style={styles.titleRow}>
        <View style={styles.total}>
          <Text
            role="heading"
            variant="sheetTitle"
            maxFontSizeMultiplier={maxFontScales.toolbar}>
            {isWalkable
              ? formatDuration(schedule.totalMinutes)
              : t('summary.tooFar')}
          </Text>
          {isWalkable && !isLargeText && (
            <Text variant="caption" color="textSecondary">
              {t('summary.estimated')}
            </Text>
          )}
        </View>
        {hasUnsavedChanges ? (
          <Button
            variant="text"
            isCompact
            maxFontSizeMultiplier={maxFontScales.toolbar}
            label={tCommon('save')}
            accessibilityLabel={t('summary.saveLabel')}
            isDisabled={!builder.hasEnoughStops}
            onPress={builder.saveRoute}
          />
        ) : (
          <Tag tone="success" icon="checkmark" label={t('summary.saved')} />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={t('summary.more')}
          onPress={() => builder.setOverlay('menu')}
        />
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.toolbar}
        style={styles.details}>
        {details.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  // The buttons' touch targets extend over the lines above and below.
  titleRow: {
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  details: {pointerEvents: 'none'},
  total: {
    flex: 1,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs + 2,
  },
});
