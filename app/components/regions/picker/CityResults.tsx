import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getPlaceKey} from '../../../domain/place/identity';
import type {PlaceEntry} from '../../../domain/place/types';
import {EmptyState} from '../../../ui/EmptyState';
import {PlaceRow} from '../../place/PlaceRow';
import {PlaceRowSkeletons} from '../../place/PlaceRowSkeletons';
import {HighlightedText} from '../../search/HighlightedText';
import {SlowConnectionNotice} from '../../place/SlowConnectionNotice';
import {useOnlineMatches} from '../../search/useOnlineMatches';

interface CityResultsProps {
  query: string;
  onSelect(city: PlaceEntry): void;
}

/** Lists towns and districts first. Any other place can also be the centre of a region. */
export function CityResults({query, onSelect}: CityResultsProps): ReactElement {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {status, places, isSlow, retry} = useOnlineMatches(query);
  if (status === 'loading' || status === 'retrying') {
    return isSlow ? <SlowConnectionNotice /> : <PlaceRowSkeletons />;
  }
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('citySearch.offline')}
        message={t('citySearch.offlineHint')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('citySearch.failed')}
        message={t('citySearch.failedHint')}
        action={{label: tCommon('retry'), onPress: retry}}
      />
    );
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('citySearch.noResults')}
        message={t('citySearch.noResultsHint')}
      />
    );
  }
  const cities = [
    ...places.filter(({category}) => category === 'area'),
    ...places.filter(({category}) => category !== 'area'),
  ];
  return (
    <>
      {cities.map(city => (
        <PlaceRow
          key={getPlaceKey(city)}
          place={city}
          title={<HighlightedText text={city.title} query={query} />}
          onPress={onSelect}
        />
      ))}
    </>
  );
}
