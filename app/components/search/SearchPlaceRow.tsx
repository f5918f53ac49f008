import {type ReactElement, useMemo} from 'react';

import type {PlaceEntry} from '../../domain/place/types';
import {createExcerpt} from '../../domain/search/summaryMatch';
import {PlaceRow} from '../place/PlaceRow';
import {HighlightedText} from './HighlightedText';
import type {Search} from './useSearch';

interface SearchPlaceRowProps extends Pick<Search, 'query' | 'openPlace'> {
  place: PlaceEntry;
  /** Set if the match is in the summary, whose excerpt then replaces the description. */
  summary?: string;
}

export function SearchPlaceRow({
  place,
  summary,
  query,
  openPlace,
}: SearchPlaceRowProps): ReactElement {
  const excerpt = useMemo(
    () => summary && createExcerpt(summary, query),
    [summary, query],
  );
  return excerpt ? (
    <PlaceRow
      place={place}
      subtitle={<HighlightedText text={excerpt} query={query} />}
      onPress={() => openPlace(place, query)}
    />
  ) : (
    <PlaceRow
      place={place}
      title={<HighlightedText text={place.title} query={query} />}
      onPress={() => openPlace(place, place.title)}
    />
  );
}
