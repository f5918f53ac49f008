import type {ReactElement} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {useTheme} from '../styles/theme';
import {
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '../styles/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {useSurfaceStyle} from './useSurfaceStyle';

const MAX_QUERY_LENGTH = 255;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onSubmitEditing'
> {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** Replaces the magnifier with a back chevron. */
  onBack?(): void;
  /** `inset` is for a field inside a sheet. */
  variant?: 'floating' | 'inset';
}

export function SearchField({
  onBack,
  variant = 'floating',
  ...inputProps
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const floatingStyle = useSurfaceStyle('floating');
  return (
    <View
      style={[
        styles.field,
        variant === 'floating'
          ? floatingStyle
          : {backgroundColor: colors.surfaceVariant},
      ]}>
      {onBack ? (
        <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
      ) : (
        <View style={styles.icon}>
          <Icon name="search" color="textSecondary" />
        </View>
      )}
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScales.title}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        style={[styles.input, {color: colors.textPrimary}]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.searchField,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    flexDirection: 'row',
    alignItems: 'center',
  },
  icon: {width: sizes.touchTarget, alignItems: 'center'},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
