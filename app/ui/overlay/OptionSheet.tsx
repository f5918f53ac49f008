import type {ReactElement} from 'react';

import {Icon} from '../Icon';
import type {Option} from '../types';
import {ActionSheet} from './ActionSheet';
import type {SheetProps} from './Sheet';

interface OptionSheetProps<Value> extends Omit<
  SheetProps,
  'children' | 'height'
> {
  options: ReadonlyArray<Option<Value>>;
  value: Value;
  onChange(value: Value): void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <ActionSheet
      {...sheetProps}
      actions={options.map(option => ({
        label: option.label,
        role: 'radio',
        'aria-checked': option.value === value,
        trailing: option.value === value && (
          <Icon name="checkmark" size={22} color="accentText" />
        ),
        onPress: () => onChange(option.value),
      }))}
    />
  );
}
