import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {AVAILABLE_MINUTES_RANGE} from '../../../domain/itinerary/limits';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {editDraft} from '../../../redux/route/draftThunks';
import {selectDraft} from '../../../redux/routeSlice';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Sheet, type SheetProps} from '../../../ui/overlay/Sheet';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {DurationStepper} from './DurationStepper';

const PRESET_MINUTES = [60, 120, 180, 240, 360, 480];

export function HoursSheet(
  props: Pick<SheetProps, 'isOpen' | 'onClose'>,
): ReactElement {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const {formatDuration} = useFormatters();
  const dispatch = useAppDispatch();
  const minutes = useAppSelector(state => selectDraft(state).availableMinutes);

  function setMinutes(availableMinutes: number): void {
    dispatch(editDraft({availableMinutes}));
  }

  return (
    <Sheet {...props} title={t('hours.title')} subtitle={t('hours.subtitle')}>
      <View style={styles.content}>
        <DurationStepper
          minutes={minutes}
          range={AVAILABLE_MINUTES_RANGE}
          decreaseLabel={t('hours.decrease')}
          increaseLabel={t('hours.increase')}
          onChange={setMinutes}
        />
        <SegmentedControl
          label={t('hours.title')}
          options={PRESET_MINUTES.map(value => ({
            value,
            label: formatDuration(value),
          }))}
          value={minutes}
          onChange={setMinutes}
        />
        <Button label={tCommon('done')} onPress={props.onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.lg,
  },
});
