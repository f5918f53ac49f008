import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';

import type {SystemTimePicker, TimeWheelProps} from '../platform/timePicker';

function NativeTimeWheel({value, onChange}: TimeWheelProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={value}
      onValueChange={(_event, time) => onChange(time)}
    />
  );
}

function requestTime(initialTime: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initialTime,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, time) => resolve(time),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const nativeTimePicker: SystemTimePicker =
  Platform.OS === 'ios'
    ? {presentation: 'inline', Wheel: NativeTimeWheel}
    : {presentation: 'dialog', requestTime};
