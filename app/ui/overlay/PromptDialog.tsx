import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {HelperText, TextInput} from 'react-native-paper';

import {useTheme} from '../../styles/theme';
import {radii} from '../../styles/tokens';
import {Dialog} from './Dialog';

interface PromptDialogProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** The field's label. */
  label: string;
  initialValue: string;
  maxLength: number;
  /** Called after `onClose` with trimmed, non-empty text. */
  onSubmit(text: string): void;
}

function OpenPromptDialog({
  onClose,
  title,
  label,
  initialValue,
  maxLength,
  onSubmit,
}: PromptDialogProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [text, setText] = useState(initialValue);
  const isEmpty = text.trim() === '';
  function submitText(): void {
    if (!isEmpty) {
      onClose();
      onSubmit(text.trim());
    }
  }
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={title}
      closesOnBackdrop={text === initialValue}
      buttons={[
        {label: t('cancel'), variant: 'secondary', onPress: onClose},
        {label: t('save'), isDisabled: isEmpty, onPress: submitText},
      ]}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        error={isEmpty}
        maxLength={maxLength}
        // Uncontrolled: the portal renders a frame late, which would move the caret.
        defaultValue={initialValue}
        onChangeText={setText}
        onSubmitEditing={submitText}
        outlineStyle={styles.outline}
        style={{backgroundColor: colors.surface}}
      />
      {isEmpty && <HelperText type="error">{t('nameRequired')}</HelperText>}
    </Dialog>
  );
}

/** Asks for a name. */
export function PromptDialog(props: PromptDialogProps): ReactElement | null {
  return props.isOpen ? <OpenPromptDialog {...props} /> : null;
}

const styles = StyleSheet.create({outline: {borderRadius: radii.card}});
