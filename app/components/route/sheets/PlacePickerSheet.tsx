import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {type ReactElement, type ReactNode, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getPlaceKey} from '../../../domain/place/identity';
import type {PlaceEntry} from '../../../domain/place/types';
import {isSearchable} from '../../../domain/search/queryText';
import {spacing} from '../../../styles/tokens';
import {EmptyState} from '../../../ui/EmptyState';
import {Notice} from '../../../ui/Notice';
import {Sheet, type SheetProps} from '../../../ui/overlay/Sheet';
import {SearchField} from '../../../ui/SearchField';
import {Text} from '../../../ui/Text';
import {useKeyboardHeight} from '../../../ui/useKeyboardHeight';
import {PlaceRow} from '../../place/PlaceRow';
import {PlaceRowSkeletons} from '../../place/PlaceRowSkeletons';
import {SlowConnectionNotice} from '../../place/SlowConnectionNotice';
import {usePlaceSearch} from '../../search/usePlaceSearch';
import {useSuggestedPlaces} from './useSuggestedPlaces';

interface PlacePickerProps {
  /** Lists the draft's stops first; otherwise they are not suggested. */
  suggestsStops: boolean;
  /** Shown above the suggestions. */
  leadingRow?: ReactNode;
  onPick(place: PlaceEntry): void;
}

function PlacePicker({
  suggestsStops,
  leadingRow,
  onPick,
}: PlacePickerProps): ReactElement {
  const {t} = useTranslation('route');
  const {t: tCommon} = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom + useKeyboardHeight();
  const [query, setQuery] = useState('');
  const search = usePlaceSearch(query);
  const suggestions = useSuggestedPlaces(suggestsStops);
  const isSearching = isSearchable(query);
  const {places, isLoading} = isSearching ? search : suggestions;
  const emptyText = isSearching
    ? {title: t('picker.noResults'), message: t('picker.noResultsHint')}
    : {
        title: t('picker.noSuggestions'),
        message: t('picker.noSuggestionsHint'),
      };
  return (
    <>
      <View style={styles.search}>
        <SearchField
          variant="inset"
          placeholder={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
        {search.isSlow && places.length === 0 && <SlowConnectionNotice />}
        {search.hasFailed && (
          <Notice
            tone="warning"
            message={t('picker.searchFailed')}
            action={{label: tCommon('retry'), onPress: search.retry}}
          />
        )}
      </View>
      <BottomSheetFlatList
        data={places}
        keyExtractor={getPlaceKey}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={{paddingBottom: bottomInset + spacing.lg}}
        renderItem={({item}: {item: PlaceEntry}) => (
          <View style={styles.row}>
            <PlaceRow place={item} variant="plain" onPress={onPick} />
          </View>
        )}
        ListHeaderComponent={
          isSearching ? null : (
            <>
              {leadingRow}
              {places.length > 0 && (
                <Text
                  role="heading"
                  variant="secondaryStrong"
                  color="textSecondary"
                  style={styles.heading}>
                  {t('picker.suggestions')}
                </Text>
              )}
            </>
          )
        }
        ListEmptyComponent={
          isLoading ? (
            <View style={styles.row}>
              <PlaceRowSkeletons />
            </View>
          ) : (
            <EmptyState icon="search" {...emptyText} />
          )
        }
      />
    </>
  );
}

/** Closes, then reports the picked place. */
export function PlacePickerSheet({
  isOpen,
  onClose,
  title,
  onPick,
  ...pickerProps
}: PlacePickerProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} height="90%">
      <PlacePicker
        {...pickerProps}
        onPick={place => {
          Keyboard.dismiss();
          onClose();
          onPick(place);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
  },
  heading: {marginHorizontal: spacing.lg, marginTop: spacing.sm},
  row: {paddingHorizontal: spacing.sm},
});
