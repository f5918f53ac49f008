import Ionicons from '@react-native-vector-icons/ionicons/static';
import {format} from 'date-fns/format';
import {useEffect, useState, useSyncExternalStore, type JSX} from 'react';

import type {Clock} from '../../../app/services/platform/device';
import type {DeviceStore} from '../../fakes/deviceState';

const CLOCK_REFRESH_MS = 10_000;
const ICON_SIZE = 16;

interface StatusBarProps {
  device: DeviceStore;
  clock: Clock;
}

export function StatusBar({device, clock}: StatusBarProps): JSX.Element {
  const {isAirplaneMode, isCellular} = useSyncExternalStore(
    device.subscribe,
    device.getState,
  );
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);
  useEffect(
    () =>
      clock.startTimer(() => setTimeMs(clock.getTimeMs()), CLOCK_REFRESH_MS),
    [clock, timeMs],
  );
  const connectedIcons = isCellular
    ? (['cellular'] as const)
    : (['cellular', 'wifi'] as const);
  const networkIcons = isAirplaneMode
    ? (['airplane'] as const)
    : connectedIcons;

  return (
    <div className="status-bar">
      <time>{format(timeMs, 'H:mm')}</time>
      {[...networkIcons, 'battery-full' as const].map(name => (
        <Ionicons
          key={name}
          name={name}
          size={ICON_SIZE}
          color="currentColor"
        />
      ))}
    </div>
  );
}
