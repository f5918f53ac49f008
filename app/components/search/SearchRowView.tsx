import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Text} from '../../ui/Text';
import {PlaceRowSkeletons} from '../place/PlaceRowSkeletons';
import {SlowConnectionNotice} from '../place/SlowConnectionNotice';
import type {NoticeKind, SearchRow} from './createSearchRows';
import {SearchEmptyState} from './SearchEmptyState';
import {SearchPlaceRow} from './SearchPlaceRow';
import type {Search} from './useSearch';

function SearchNotice({
  kind,
  search,
}: {
  kind: NoticeKind;
  search: Search;
}): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  if (kind === 'slow') {
    return <SlowConnectionNotice />;
  }
  const message = t(`notices.${kind}`);
  if (kind === 'offline' || kind === 'retrying') {
    const icon = kind === 'offline' ? 'cloud-offline-outline' : 'sync-outline';
    return <Notice icon={icon} message={message} />;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={message}
      action={{
        label: t('common:retry'),
        onPress: kind === 'failed' ? search.retryOnline : search.retryStorage,
      }}
    />
  );
}

export function SearchRowView({
  row,
  search,
}: {
  row: SearchRow;
  search: Search;
}): ReactElement {
  const {t} = useTranslation('search');
  switch (row.type) {
    case 'place':
      return (
        <SearchPlaceRow
          place={row.place}
          summary={row.summary}
          query={search.query}
          openPlace={search.openPlace}
        />
      );
    case 'heading':
      return (
        <Text
          role="heading"
          variant="secondaryStrong"
          color="textSecondary"
          style={styles.heading}>
          {t(`sections.${row.kind}`)}
        </Text>
      );
    case 'showMore':
      return (
        <Button
          variant="text"
          icon="chevron-down"
          isCompact
          label={t('showMore', {count: row.count})}
          onPress={search.showMore}
        />
      );
    case 'notice':
      return <SearchNotice kind={row.kind} search={search} />;
    case 'empty':
      return <SearchEmptyState kind={row.kind} search={search} />;
    case 'loading':
      return <PlaceRowSkeletons rowCount={2} />;
  }
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.sm, marginHorizontal: spacing.xs},
});
