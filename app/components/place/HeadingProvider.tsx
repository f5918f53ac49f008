import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {wrapDegrees} from '../../domain/geo/sphere';
import {useServices} from '../../providers/hooks';
import {selectPermission} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {durationsMs} from '../../styles/tokens';

/** Undefined outside a HeadingProvider, and null without a compass reading. */
type Heading = SharedValue<number> | null | undefined;

const HeadingContext = createContext<Heading>(undefined);

/** Runs the compass while its screen is focused. Readings cause no render. */
export function HeadingProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const isFocused = useIsFocused();
  const isPermitted = useAppSelector(
    state => selectPermission(state, 'location') === 'granted',
  );
  const heading = useSharedValue(0);
  const [hasReading, setHasReading] = useState(false);

  useEffect(() => {
    if (!isFocused || !isPermitted) {
      return undefined;
    }
    // Unwrapped, so that 359° to 1° animates as 359° to 361°.
    let targetHeading = heading.get();
    return services.heading.subscribe(reading => {
      targetHeading += wrapDegrees(reading - targetHeading);
      heading.set(withTiming(targetHeading, {duration: durationsMs.medium}));
      setHasReading(true);
    });
  }, [heading, isFocused, isPermitted, services]);

  return (
    <HeadingContext value={hasReading ? heading : null}>
      {children}
    </HeadingContext>
  );
}

export function useHeading(): Heading {
  return useContext(HeadingContext);
}
