import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_NAME_LENGTH} from '../../../domain/itinerary/limits';
import {PromptDialog} from '../../../ui/overlay/PromptDialog';

interface NameDialogProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  initialValue: string;
  onSubmit(name: string): void;
}

export function NameDialog(props: NameDialogProps): ReactElement {
  const {t} = useTranslation('route');
  return (
    <PromptDialog
      {...props}
      label={t('itinerary.nameLabel')}
      maxLength={MAX_NAME_LENGTH}
    />
  );
}
