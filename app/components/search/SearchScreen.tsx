import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useRef} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {Card} from '../../ui/Card';
import {SearchField} from '../../ui/SearchField';
import {TodayPlaceRow} from '../daily/TodayPlaceRow';
import {getSearchRowKey, type SearchRow} from './createSearchRows';
import {SearchRowView} from './SearchRowView';
import {SearchStart} from './SearchStart';
import {useSearch} from './useSearch';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation('map');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {goBack} = useAppNavigation();
  const search = useSearch();
  const listRef = useRef<FlashListRef<SearchRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [search.query]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.background}]}>
      <View style={[styles.field, {marginTop: insets.top}]}>
        <SearchField
          autoFocus
          placeholder={t('search')}
          value={search.text}
          onChangeText={search.setText}
          onSubmitEditing={search.submit}
          onBack={goBack}
        />
      </View>
      <FlashList
        ref={listRef}
        data={search.rows}
        keyExtractor={getSearchRowKey}
        getItemType={row => row.type}
        renderItem={({item}) => (
          <View style={styles.row}>
            <SearchRowView row={item} search={search} />
          </View>
        )}
        ListEmptyComponent={
          <View style={styles.start}>
            <Card>
              <TodayPlaceRow />
            </Card>
            <SearchStart
              recentSearches={search.recentSearches}
              onSelect={search.setText}
            />
          </View>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{
          paddingTop: spacing.xs,
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.sm,
        }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  field: {paddingVertical: spacing.sm, paddingHorizontal: spacing.lg},
  start: {gap: spacing.sm},
  row: {paddingBottom: spacing.sm},
});
