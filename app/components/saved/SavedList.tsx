import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ComponentProps, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import {EmptyState} from '../../ui/EmptyState';

// Otherwise a row that is added at the top would stay above the visible area.
const SCROLL_ANCHORING = {disabled: true};

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** The virtualized list of a Saved tab. */
export function SavedList<Row>(props: FlashListProps<Row>): ReactElement {
  return (
    <FlashList
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...props}
    />
  );
}

/** Fills a Saved tab, and scrolls if large text overflows it. */
export function SavedEmptyState(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.emptyState}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  separator: {height: spacing.sm},
  emptyState: {flexGrow: 1},
});
