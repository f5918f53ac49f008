import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Dialog, type DialogProps} from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'buttons'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      buttons={[
        {
          label: cancelLabel ?? t('cancel'),
          variant: 'secondary',
          onPress: dialogProps.onClose,
        },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'filled',
          onPress: () => {
            dialogProps.onClose();
            onConfirm();
          },
        },
      ]}
    />
  );
}
