import type {ReactElement} from 'react';

import {Text, type TextProps} from '../Text';
import {useTitleFocus} from './OverlayLayer';

/** The heading at which a screen reader enters a sheet or a dialog. */
export function OverlayTitle(props: TextProps): ReactElement {
  const titleRef = useTitleFocus();
  return <Text ref={titleRef} role="heading" variant="sheetTitle" {...props} />;
}
