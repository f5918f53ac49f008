import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PlaceEntry} from '../../domain/place/types';
import {spacing} from '../../styles/tokens';
import {PlaceHeading} from './PlaceHeading';
import {PlaceHero} from './PlaceHero';
import {PlaceLinks} from './PlaceLinks';
import {PlaceSummary} from './PlaceSummary';
import {usePlaceDetails} from './usePlaceDetails';
import {useSummary} from './useSummary';

interface PlaceContentProps {
  entry: PlaceEntry;
  isOverMap: boolean;
  onClose(): void;
}

export function PlaceContent({
  entry,
  isOverMap,
  onClose,
}: PlaceContentProps): ReactElement {
  const details = usePlaceDetails(entry);
  const place = details.status === 'loaded' ? details.place : null;
  const summary = useSummary(place);
  return (
    <View style={styles.content}>
      <PlaceHero
        entry={entry}
        isOverMap={isOverMap}
        details={details}
        onClose={onClose}
      />
      <PlaceHeading entry={place ?? entry} summary={summary} />
      <PlaceSummary
        details={summary.isLoading ? {status: 'loading'} : details}
        summary={summary}
      />
      <PlaceLinks
        entry={entry}
        isArticleDeleted={details.status === 'deleted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
});
