import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {ColorName} from '../../../styles/colors';
import {Text} from '../../../ui/Text';
import type {ClockTime} from './useRouteClock';

const COLUMN_WIDTH = 42;

interface ArrivalTimeProps {
  /** Null is shown as a dash. */
  arrival: ClockTime | null;
  color: ColorName;
}

/** The time column of a stop's row. */
export function ArrivalTime({arrival, color}: ArrivalTimeProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={{width: COLUMN_WIDTH * fontScale}}>
      <Text variant="secondaryStrong" color={color}>
        {/* Lets "AM" wrap below the digits. */}
        {arrival?.time.replace(/\s/, ' ') ?? '–'}
      </Text>
      {arrival?.laterDay && (
        <Text variant="small" color={color}>
          {arrival.laterDay}
        </Text>
      )}
    </View>
  );
}
