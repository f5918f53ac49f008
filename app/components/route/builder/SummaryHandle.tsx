import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';

import {SheetHandle} from '../../../ui/overlay/SheetFrame';

// The sheet takes a handle component and remounts it when its identity changes.
export const SummaryContext = createContext<ReactNode>(null);

/** Makes the content of SummaryContext part of the area that drags the sheet. */
export function SummaryHandle(): ReactElement {
  return (
    <>
      <SheetHandle />
      {useContext(SummaryContext)}
    </>
  );
}
