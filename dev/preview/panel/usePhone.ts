import {useEffect, useState, type RefObject} from 'react';

import {BRIDGE_CHANGE_EVENT, type PreviewBridge} from '../bridge';

/** Returns the bridge of the phone in `frameRef`, as a new object after each change. */
export function usePhone(
  frameRef: RefObject<HTMLIFrameElement | null>,
): PreviewBridge | null {
  const [phone, setPhone] = useState<PreviewBridge | null>(null);
  useEffect(() => {
    const frame = frameRef.current!;
    const readBridge = () => setPhone({...frame.contentWindow!.wayside});
    frame.addEventListener(BRIDGE_CHANGE_EVENT, readBridge);
    return () => frame.removeEventListener(BRIDGE_CHANGE_EVENT, readBridge);
  }, [frameRef]);
  return phone;
}
