import {Fragment, memo, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';

import {findMatchRanges} from '../../domain/search/findMatchRanges';
import {useTheme} from '../../styles/theme';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** Inline text that inherits its parent's font and marks what `query` matches. */
export const HighlightedText = memo(function HighlightedTextContent({
  text,
  query,
}: HighlightedTextProps): ReactElement {
  const {colors} = useTheme();
  const ranges = findMatchRanges(text, query);
  const getPlainStart = (index: number) => ranges[index - 1]?.end ?? 0;
  return (
    <>
      {ranges.map(({start, end}, index) => (
        <Fragment key={index}>
          {text.slice(getPlainStart(index), start)}
          <Text style={[styles.match, {color: colors.accentText}]}>
            {text.slice(Math.max(start, getPlainStart(index)), end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(getPlainStart(ranges.length))}
    </>
  );
});

const styles = StyleSheet.create({
  match: {fontWeight: '600'},
});
