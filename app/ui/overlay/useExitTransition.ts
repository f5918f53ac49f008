import {useEffect, useRef, useState} from 'react';

import {durationsMs} from '../../styles/tokens';

/**
 * Returns `value` while `isOpen`, its last open value during the exit
 * animation, and null afterwards.
 */
export function useExitTransition<Value>(
  isOpen: boolean,
  value: Value,
): Value | null {
  const [isMounted, setIsMounted] = useState(isOpen);
  const lastOpenValue = useRef(value);
  useEffect(() => {
    if (isOpen) {
      lastOpenValue.current = value;
    }
  });
  useEffect(() => {
    if (isOpen || !isMounted) {
      setIsMounted(isOpen);
      return undefined;
    }
    const timer = setTimeout(() => setIsMounted(false), durationsMs.medium);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);
  if (isOpen) {
    return value;
  }
  return isMounted ? lastOpenValue.current : null;
}
