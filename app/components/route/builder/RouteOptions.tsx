import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../../providers/useFormatters';
import {selectLocationStatus} from '../../../redux/deviceSlice';
import {useAppSelector} from '../../../redux/hooks';
import {selectDraft} from '../../../redux/routeSlice';
import {spacing} from '../../../styles/tokens';
import {Chip} from '../../../ui/Chip';
import {useIsLargeText} from '../../../ui/useIsLargeText';
import type {BuilderOverlay} from './useBuilderOverlay';
import {useRouteClock} from './useRouteClock';

const MAX_CHIP_WIDTH = 200;

/** The chips for the start point, the start time and the available time. */
export function RouteOptions({
  onOpen,
}: {
  onOpen(overlay: BuilderOverlay): void;
}): ReactElement {
  const {t} = useTranslation('route');
  const {formatDuration} = useFormatters();
  const isLargeText = useIsLargeText();
  const getClockTime = useRouteClock();
  const {start, startTime, availableMinutes} = useAppSelector(selectDraft);
  const isLocationDenied = useAppSelector(selectLocationStatus) === 'denied';

  function getStartLabel(): string {
    switch (start.kind) {
      case 'place':
        return start.place.title;
      case 'point':
        return t('start.savedPoint');
      case 'currentLocation':
        return t(isLocationDenied ? 'start.choose' : 'start.currentLocation');
    }
  }

  const options = [
    {
      overlay: 'start',
      icon:
        start.kind === 'currentLocation' ? 'locate-outline' : 'flag-outline',
      label: getStartLabel(),
    },
    {
      overlay: 'time',
      icon: 'time-outline',
      label: startTime === null ? t('time.now') : getClockTime(0).time,
    },
    {
      overlay: 'hours',
      icon: 'hourglass-outline',
      label: formatDuration(availableMinutes),
    },
  ] as const;
  const chips = options.map(({overlay, icon, label}) => (
    <View key={overlay} style={isLargeText ? styles.wideChip : styles.chip}>
      <Chip
        icon={icon}
        label={label}
        accessibilityLabel={t(`${overlay}.chip`, {value: label})}
        onPress={() => onOpen(overlay)}
      />
    </View>
  ));
  // With large text, a whole chip could be scrolled out of view with no sign of it.
  return isLargeText ? (
    <View style={styles.wrappingRow}>{chips}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends over the parent's side padding, so that chips scroll to the screen's edge.
  scrollView: {marginHorizontal: -spacing.lg},
  scrollingRow: {paddingHorizontal: spacing.lg, gap: spacing.xs + 2},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2},
  chip: {maxWidth: MAX_CHIP_WIDTH},
  wideChip: {maxWidth: '100%'},
});
