import type {ReactElement, ReactNode, Ref} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {maxFontScales, type TextVariant, typography} from '../styles/tokens';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
}

const TITLE_VARIANTS: readonly TextVariant[] = ['screenTitle', 'sheetTitle'];

export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  const isTitle = TITLE_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? maxFontScales.title : maxFontScales.text}
      {...textProps}
      style={[styles.text, typography[variant], {color: colors[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({text: {textAlign: 'left'}});
