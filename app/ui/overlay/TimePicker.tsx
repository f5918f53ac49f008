import {lightFormat} from 'date-fns/lightFormat';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../providers/hooks';
import type {
  DialogTimePicker,
  InlineTimePicker,
} from '../../services/platform/timePicker';
import {spacing} from '../../styles/tokens';
import {showToast} from '../toast';
import {ConfirmDialog} from './ConfirmDialog';

interface TimePickerProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** HH:mm. */
  value: string;
  /** Called after `onClose` with HH:mm. */
  onChange(value: string): void;
}

/** The date is arbitrary but has no daylight saving change. */
function parseTime(text: string): Date {
  const [hours, minutes] = text.split(':').map(Number);
  return new Date(2001, 0, 15, hours, minutes);
}

function serializeTime(time: Date): string {
  return lightFormat(time, 'HH:mm');
}

function WheelDialog({
  picker: {Wheel},
  value,
  onChange,
  ...dialogProps
}: TimePickerProps & {picker: InlineTimePicker}): ReactElement {
  const {t} = useTranslation();
  const [time, setTime] = useState(() => parseTime(value));
  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={t('done')}
      onConfirm={() => onChange(serializeTime(time))}>
      <View style={styles.wheel}>
        <Wheel value={time} onChange={setTime} />
      </View>
    </ConfirmDialog>
  );
}

/** Opens the system's dialog when it mounts. */
function SystemDialog({
  picker,
  value,
  onClose,
  onChange,
}: TimePickerProps & {picker: DialogTimePicker}): null {
  const {t} = useTranslation();
  const requestTime = useEffectEvent(async () => {
    const time = await picker.requestTime(parseTime(value)).catch(() => {
      showToast(t('openFailed'));
      return null;
    });
    onClose();
    if (time !== null) {
      onChange(serializeTime(time));
    }
  });
  useEffect(() => {
    void requestTime();
  }, []);
  return null;
}

export function TimePicker(props: TimePickerProps): ReactElement | null {
  const {timePicker} = useServices();
  if (!props.isOpen) {
    return null;
  }
  return timePicker.presentation === 'inline' ? (
    <WheelDialog {...props} picker={timePicker} />
  ) : (
    <SystemDialog {...props} picker={timePicker} />
  );
}

const styles = StyleSheet.create({
  // The wheel of iOS has a fixed width, which a narrow dialog's padding would clip.
  wheel: {marginHorizontal: -spacing.lg, alignItems: 'center'},
});
