import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {ListGroup} from '../../ui/ListGroup';
import {ListRow} from '../../ui/ListRow';
import {Text} from '../../ui/Text';
import type {RecentSearches} from './useRecentSearches';

interface SearchStartProps {
  recentSearches: RecentSearches;
  onSelect(query: string): void;
}

/** Fills the screen until there is a query: the recent searches, or else a hint. */
export function SearchStart({
  recentSearches: {queries, clear},
  onSelect,
}: SearchStartProps): ReactElement | null {
  const {t} = useTranslation('search');
  const isOnline = useAppSelector(selectIsOnline);
  if (queries === null) {
    return null;
  }
  if (queries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('intro.title')}
        message={t(isOnline ? 'intro.online' : 'intro.offline')}
      />
    );
  }
  return (
    <View>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="secondaryStrong"
          color="textSecondary"
          style={styles.title}>
          {t('recent.title')}
        </Text>
        <Button
          variant="text"
          isCompact
          label={t('recent.clear')}
          accessibilityLabel={t('recent.clearLabel')}
          onPress={clear}
        />
      </View>
      <ListGroup>
        {queries.map(query => (
          <ListRow
            key={query}
            icon="time-outline"
            label={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, marginHorizontal: spacing.xs},
});
