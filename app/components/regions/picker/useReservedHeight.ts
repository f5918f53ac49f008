import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';

/** The panel's height with a one-line notice, without the bottom inset. */
const DEFAULT_PANEL_HEIGHT = 244;
/** The panel can grow by this much, one line of text, before the frame has to move. */
const PANEL_HEIGHT_TOLERANCE = 20;

/**
 * Returns the height that the frame leaves free for the panel, and a function
 * that takes the panel's measured height. `onResize` receives each difference.
 *
 * It shrinks only with a new window or text size: a notice that moved the frame
 * would change the area, and so the notice.
 */
export function useReservedHeight(
  onResize: (heightDelta: number) => void,
): [reservedHeight: number, reserveHeight: (panelHeight: number) => void] {
  const [reservedHeight, setReservedHeight] = useState(DEFAULT_PANEL_HEIGHT);
  const {height: windowHeight, fontScale} = useWindowDimensions();
  useEffect(
    () => setReservedHeight(DEFAULT_PANEL_HEIGHT),
    [windowHeight, fontScale],
  );

  const reportResize = useEffectEvent(onResize);
  const reportedHeight = useRef(reservedHeight);
  useEffect(() => {
    if (reservedHeight !== reportedHeight.current) {
      reportResize(reservedHeight - reportedHeight.current);
      reportedHeight.current = reservedHeight;
    }
  }, [reservedHeight]);

  function reserveHeight(panelHeight: number): void {
    if (panelHeight > reservedHeight + PANEL_HEIGHT_TOLERANCE) {
      setReservedHeight(panelHeight);
    }
  }
  return [reservedHeight, reserveHeight];
}
