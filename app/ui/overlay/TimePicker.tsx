import {addMinutes} from 'date-fns/addMinutes';
import {lightFormat} from 'date-fns/lightFormat';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {TimePicker as ClockPicker} from 'react-native-paper-dates';

import {Dialog} from './Dialog';

const SCREEN_READER_STEP_MINUTES = 15;
const DIGIT_FONT_SIZE = 44;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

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

/** The date is arbitrary but has no daylight saving change. Hour 24 becomes midnight. */
function createTime(hours: number, minutes: number): Date {
  return new Date(2001, 0, 15, hours, minutes);
}

function OpenTimePicker({
  onClose,
  title,
  value,
  uses24HourClock,
  onChange,
}: TimePickerProps): ReactElement {
  const {t, i18n} = useTranslation();
  const [initialHours, initialMinutes] = value.split(':').map(Number);
  const [time, setTime] = useState(createTime(initialHours, initialMinutes));
  const [focusedUnit, setFocusedUnit] = useState<'hours' | 'minutes'>('hours');
  const timeText = lightFormat(time, 'HH:mm');

  function confirmTime(): void {
    onClose();
    onChange(timeText);
  }

  function adjustTime(actionName: string): void {
    const direction = actionName === 'increment' ? 1 : -1;
    setTime(addMinutes(time, direction * SCREEN_READER_STEP_MINUTES));
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={title}
      buttons={[
        {label: t('cancel'), variant: 'secondary', onPress: onClose},
        {label: t('done'), onPress: confirmTime},
      ]}>
      <View>
        {/* The clock face has no labels, so screen readers get one adjustable control instead. */}
        <View
          accessible
          role="slider"
          aria-label={title}
          aria-valuetext={timeText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={event =>
            adjustTime(event.nativeEvent.actionName)
          }
          style={StyleSheet.absoluteFill}
        />
        <View aria-hidden style={styles.clock}>
          <ClockPicker
            inputType="picker"
            inputFontSize={DIGIT_FONT_SIZE}
            locale={i18n.resolvedLanguage}
            use24HourClock={uses24HourClock}
            hours={time.getHours()}
            minutes={time.getMinutes()}
            focused={focusedUnit}
            onFocusInput={setFocusedUnit}
            onChange={({hours, minutes, focused}) => {
              setTime(createTime(hours, minutes));
              setFocusedUnit(unit => focused ?? unit);
            }}
          />
        </View>
      </View>
    </Dialog>
  );
}

export function TimePicker(props: TimePickerProps): ReactElement | null {
  return props.isOpen ? <OpenTimePicker {...props} /> : null;
}

const styles = StyleSheet.create({clock: {alignItems: 'center'}});
