import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../../providers/useFormatters';
import {spacing} from '../../../styles/tokens';
import {IconButton} from '../../../ui/IconButton';
import {Text} from '../../../ui/Text';

interface DurationStepperProps {
  minutes: number;
  range: {min: number; max: number; step: number};
  decreaseLabel: string;
  increaseLabel: string;
  onChange(minutes: number): void;
}

export function DurationStepper({
  minutes,
  range: {min, max, step},
  decreaseLabel,
  increaseLabel,
  onChange,
}: DurationStepperProps): ReactElement {
  const {formatDuration} = useFormatters();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tonal"
        icon="remove"
        label={decreaseLabel}
        isDisabled={minutes <= min}
        onPress={() => onChange(Math.max(min, minutes - step))}
      />
      <Text aria-live="polite" variant="cardTitle" style={styles.value}>
        {formatDuration(minutes)}
      </Text>
      <IconButton
        variant="tonal"
        icon="add"
        label={increaseLabel}
        isDisabled={minutes >= max}
        onPress={() => onChange(Math.min(max, minutes + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // With `flexGrow`, Yoga would measure the stepper as wide as its parent.
  value: {flexShrink: 1, textAlign: 'center'},
});
