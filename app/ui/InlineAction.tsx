import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {sizes} from '../styles/tokens';
import {Text, type TextProps} from './Text';
import {Touchable} from './Touchable';
import type {Action} from './types';

type InlineActionProps = Action &
  Pick<TextProps, 'variant' | 'color' | 'maxFontSizeMultiplier'>;

/** The text button at the end of a notice, a toast or a status pill. It has no padding. */
export function InlineAction({
  label,
  onPress,
  ...textProps
}: InlineActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Text variant="secondaryStrong" {...textProps}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
