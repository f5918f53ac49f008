import type {ReactElement, ReactNode} from 'react';
import type {TextProps as NativeTextProps} from 'react-native';
import {Text as PaperText} from 'react-native-paper';

import type {ColorName} from '../styles/colors';
import {useTheme} from '../styles/theme';
import {type TextVariant, typography} from '../styles/tokens';

const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], {color: colors[color]}, style]}
    />
  );
}
