import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {capitalizeText} from '../../domain/capitalizeText';
import {type Language, LANGUAGES} from '../../domain/language';
import {useFormatters} from '../../providers/useFormatters';
import {spacing} from '../../styles/tokens';
import {EmptyState} from '../../ui/EmptyState';
import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import {Sheet, type SheetProps} from '../../ui/overlay/Sheet';
import {SearchField} from '../../ui/SearchField';
import {useKeyboardHeight} from '../../ui/useKeyboardHeight';
import {searchLanguages} from './searchLanguages';

interface LanguageListProps {
  /** A language code, or null if none is selected. */
  value: string | null;
  onChange(code: string): void;
  /** Defaults to all article languages. */
  languages?: readonly Language[];
}

type LanguageSheetProps = LanguageListProps &
  Omit<SheetProps, 'children' | 'height'>;

function LanguageList({
  value,
  onChange,
  languages = LANGUAGES,
}: LanguageListProps): ReactElement {
  const {t} = useTranslation('settings');
  const {formatLanguage} = useFormatters();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [query, setQuery] = useState('');

  function getDescription({code, nativeName}: Language): string | undefined {
    const name = capitalizeText(formatLanguage(code));
    return name === nativeName ? undefined : name;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          variant="inset"
          placeholder={t('language.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={searchLanguages(languages, query, value, formatLanguage)}
        keyExtractor={(language: Language) => language.code}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom + keyboardHeight}}
        renderItem={({item}: {item: Language}) => (
          <ListRow
            role="radio"
            aria-checked={item.code === value}
            label={item.nativeName}
            description={getDescription(item)}
            trailing={
              item.code === value && (
                <Icon name="checkmark" size={22} color="accentText" />
              )
            }
            onPress={() => onChange(item.code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="language-outline"
            title={t('language.noMatchTitle')}
            message={t('language.noMatchMessage')}
          />
        }
      />
    </>
  );
}

/** A searchable list of languages. It closes, then calls `onChange`. */
export function LanguageSheet({
  value,
  onChange,
  languages,
  ...sheetProps
}: LanguageSheetProps): ReactElement {
  function selectLanguage(code: string): void {
    Keyboard.dismiss();
    sheetProps.onClose();
    onChange(code);
  }

  return (
    <Sheet {...sheetProps} height="90%">
      <LanguageList
        value={value}
        languages={languages}
        onChange={selectLanguage}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
