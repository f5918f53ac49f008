import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {DWELL_MINUTES_RANGE} from '../../../domain/itinerary/limits';
import {useAppDispatch} from '../../../redux/hooks';
import {setDwellMinutes} from '../../../redux/route/draftThunks';
import {placeSelected} from '../../../redux/selectionSlice';
import {spacing} from '../../../styles/tokens';
import {ListRow} from '../../../ui/ListRow';
import {Sheet} from '../../../ui/overlay/Sheet';
import {Text} from '../../../ui/Text';
import type {StopRowData} from '../builder/StopRow';
import {useRemoveStops} from '../useRemoveStops';
import {DurationStepper} from './DurationStepper';

interface StopSheetProps {
  /** The sheet is closed without a row. */
  row: StopRowData | undefined;
  stopCount: number;
  onClose(): void;
  onMove(fromIndex: number, toIndex: number): void;
}

export function StopSheet({
  row,
  stopCount,
  onClose,
  onMove,
}: StopSheetProps): ReactElement {
  const {t} = useTranslation('route');
  const dispatch = useAppDispatch();
  const removeStops = useRemoveStops();

  function closeAndRun(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  function describePosition({index, arrival}: StopRowData): string {
    const position = t('stop.position', {number: index + 1, total: stopCount});
    return arrival ? `${position} · ${arrival.text}` : position;
  }

  return (
    <Sheet
      isOpen={row !== undefined}
      onClose={onClose}
      title={row?.place.title ?? ''}
      subtitle={row && describePosition(row)}>
      {row && (
        <>
          <View style={styles.dwell}>
            <Text style={styles.dwellLabel}>{t('stop.dwell')}</Text>
            <DurationStepper
              minutes={row.dwellMin}
              range={DWELL_MINUTES_RANGE}
              decreaseLabel={t('stop.decreaseDwell')}
              increaseLabel={t('stop.increaseDwell')}
              onChange={minutes =>
                dispatch(setDwellMinutes(row.index, minutes))
              }
            />
          </View>
          <ListRow
            icon="book-outline"
            label={t('stop.read')}
            onPress={closeAndRun(() => dispatch(placeSelected(row.place)))}
          />
          <ListRow
            icon="arrow-up-outline"
            label={t('stop.moveUp')}
            isDisabled={row.index === 0}
            onPress={() => onMove(row.index, row.index - 1)}
          />
          <ListRow
            icon="arrow-down-outline"
            label={t('stop.moveDown')}
            isDisabled={row.isLast}
            onPress={() => onMove(row.index, row.index + 1)}
          />
          <ListRow
            icon="trash-outline"
            label={t('stop.remove')}
            isDestructive
            onPress={closeAndRun(() => removeStops(row.index))}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dwell: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dwellLabel: {flexGrow: 1, fontWeight: '500'},
});
