import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TimePickerModal} from 'react-native-paper-dates';

interface TimePickerProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** HH:mm. */
  value: string;
  uses24HourClock: boolean;
  /** Called after `onClose` with HH:mm. */
  onChange(value: string): void;
}

export function TimePicker({
  isOpen,
  onClose,
  title,
  value,
  uses24HourClock,
  onChange,
}: TimePickerProps): ReactElement | null {
  const {t, i18n} = useTranslation();
  if (!isOpen) {
    return null;
  }
  const [initialHours, initialMinutes] = value.split(':').map(Number);
  return (
    <TimePickerModal
      visible
      animationType="fade"
      label={title}
      locale={i18n.resolvedLanguage}
      use24HourClock={uses24HourClock}
      hours={initialHours}
      minutes={initialMinutes}
      cancelLabel={t('cancel')}
      confirmLabel={t('done')}
      keyboardIcon="keypad-outline"
      clockIcon="time-outline"
      onDismiss={onClose}
      onConfirm={({hours, minutes}) => {
        onClose();
        // The picker reports midnight as hour 24.
        onChange(
          [hours % 24, minutes]
            .map(part => String(part).padStart(2, '0'))
            .join(':'),
        );
      }}
    />
  );
}
