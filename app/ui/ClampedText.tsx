import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';

import {maxFontScales} from '../styles/tokens';
import {Text, type TextProps} from './Text';

/** Text whose `numberOfLines` grows with the system text size, so that large text loses no words. */
export function ClampedText({
  numberOfLines,
  ...textProps
}: TextProps & {numberOfLines: number}): ReactElement {
  const {fontScale} = useWindowDimensions();
  const scale = Math.max(1, Math.min(fontScale, maxFontScales.text));
  return (
    <Text {...textProps} numberOfLines={Math.round(numberOfLines * scale)} />
  );
}
