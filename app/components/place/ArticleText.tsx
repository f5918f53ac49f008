import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getLanguage} from '../../domain/language';
import {Text, type TextProps} from '../../ui/Text';

/** A text with the code of its article language. */
export interface LocalizedText {
  text: string;
  lang: string;
}

/** Text in the article language `lang`, with its direction and screen reader voice. */
export function ArticleText({
  lang,
  ...textProps
}: Omit<TextProps, 'style'> & {lang: string}): ReactElement {
  const {tag, isRightToLeft} = getLanguage(lang);
  return (
    <Text
      {...textProps}
      accessibilityLanguage={tag}
      style={isRightToLeft && styles.rightToLeft}
    />
  );
}

const styles = StyleSheet.create({
  rightToLeft: {writingDirection: 'rtl', textAlign: 'right'},
});
