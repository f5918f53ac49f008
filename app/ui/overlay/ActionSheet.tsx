import type {ReactElement} from 'react';

import {ListRow, type ListRowProps} from '../ListRow';
import {Sheet, type SheetProps} from './Sheet';

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'height'> {
  actions: readonly ListRowProps[];
}

/** Closes, then runs the pressed action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          {...action}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
