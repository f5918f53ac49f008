import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceEntry} from '../../../domain/place/types';
import {isSearchable} from '../../../domain/search/queryText';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useTheme} from '../../../styles/theme';
import {spacing} from '../../../styles/tokens';
import {SearchField} from '../../../ui/SearchField';
import {useBackButton} from '../../../ui/useBackButton';
import {useKeyboardHeight} from '../../../ui/useKeyboardHeight';
import {CityResults} from './CityResults';

interface CitySearchProps {
  query: string;
  onChangeQuery(query: string): void;
  onSelect(city: PlaceEntry): void;
}

/** A floating field whose results cover the screen. */
export function CitySearch({
  query,
  onChangeQuery,
  onSelect,
}: CitySearchProps): ReactElement {
  const {t} = useTranslation('regions');
  const {colors} = useTheme();
  const {goBack} = useAppNavigation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isOpen = isSearchable(query);

  function closeSearch(): void {
    Keyboard.dismiss();
    onChangeQuery('');
  }
  useBackButton(isOpen, closeSearch);

  return (
    <View
      style={[styles.overlay, isOpen && {backgroundColor: colors.background}]}>
      <View style={[styles.field, {marginTop: insets.top + spacing.sm}]}>
        <SearchField
          placeholder={t('citySearch.placeholder')}
          value={query}
          onChangeText={onChangeQuery}
          onBack={isOpen ? closeSearch : goBack}
        />
      </View>
      {isOpen && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.results,
            {paddingBottom: insets.bottom + keyboardHeight + spacing.lg},
          ]}>
          <CityResults
            query={query}
            onSelect={city => {
              closeSearch();
              onSelect(city);
            }}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
  field: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  results: {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
});
