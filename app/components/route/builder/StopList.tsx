import {type ReactElement, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useTranslation} from 'react-i18next';
import type Animated from 'react-native-reanimated';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {
  countFittingStops,
  type Schedule,
} from '../../../domain/itinerary/schedule';
import {getPlaceKey} from '../../../domain/place/identity';
import {useServices} from '../../../providers/hooks';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {moveStop} from '../../../redux/route/draftThunks';
import {selectDraft} from '../../../redux/routeSlice';
import {StopSheet} from '../sheets/StopSheet';
import {StopRow, type StopRowData} from './StopRow';
import {useRouteClock} from './useRouteClock';

/** A dragged stop scrolls the list within this distance of its visible edges. */
const AUTO_SCROLL_OFFSET = 50;

interface StopListProps {
  schedule: Schedule;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** The height of the scroll view that lies below the bottom of the screen. */
  hiddenHeight: number;
}

function getRowKey({place}: StopRowData): string {
  return getPlaceKey(place);
}

export function StopList({
  schedule,
  scrollRef,
  hiddenHeight,
}: StopListProps): ReactElement {
  const {t} = useTranslation('route');
  const {device} = useServices();
  const getClockTime = useRouteClock();
  const dispatch = useAppDispatch();
  const {stops, availableMinutes} = useAppSelector(selectDraft);
  const [openKey, setOpenKey] = useState<string | null>(null);

  const fittingCount = countFittingStops(schedule, availableMinutes);
  const rows = stops.map((stop, index): StopRowData => {
    const {leg, arrivalMinutes} = schedule.stops[index];
    const isReachable = schedule.stops
      .slice(0, index + 1)
      .every(scheduledStop => scheduledStop.leg.isWalkable);
    return {
      ...stop,
      index,
      isLast: index === stops.length - 1,
      leg,
      arrival: isReachable ? getClockTime(arrivalMinutes) : null,
      isOverTime: isReachable && index >= fittingCount,
    };
  });

  function moveRow(fromIndex: number, toIndex: number): void {
    if (fromIndex !== toIndex) {
      dispatch(moveStop(fromIndex, toIndex));
      AccessibilityInfo.announceForAccessibility(
        t('stop.moved', {
          title: stops[fromIndex].place.title,
          number: toIndex + 1,
        }),
      );
    }
  }

  return (
    <>
      <Sortable.Grid
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({item}) => (
          <StopRow
            row={item}
            onPress={() => setOpenKey(getRowKey(item))}
            onMove={moveRow}
          />
        )}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        scrollableRef={scrollRef}
        autoScrollActivationOffset={[
          AUTO_SCROLL_OFFSET,
          AUTO_SCROLL_OFFSET + hiddenHeight,
        ]}
        onDragStart={() => device.triggerHaptic()}
        onDragEnd={({fromIndex, toIndex}) => moveRow(fromIndex, toIndex)}
      />
      <StopSheet
        row={rows.find(row => getRowKey(row) === openKey)}
        stopCount={rows.length}
        onClose={() => setOpenKey(null)}
        onMove={moveRow}
      />
    </>
  );
}
