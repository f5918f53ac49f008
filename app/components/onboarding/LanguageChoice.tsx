import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getLanguage} from '../../domain/language';
import {useUpdateSettings} from '../../providers/useUpdateSettings';
import {useAppSelector} from '../../redux/hooks';
import {selectLanguage} from '../../redux/settingsSlice';
import {sizes} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {LanguageSheet} from '../settings/LanguageSheet';

export function LanguageChoice(): ReactElement {
  const {t} = useTranslation(['onboarding', 'settings']);
  const lang = useAppSelector(selectLanguage);
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const {nativeName} = getLanguage(lang);
  return (
    <View style={styles.choice}>
      <Chip
        icon="language-outline"
        trailingIcon="chevron-down"
        label={nativeName}
        accessibilityLabel={t('language', {language: nativeName})}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings:language.title')}
        subtitle={t('settings:language.hint')}
        value={lang}
        onChange={value => updateSettings({lang: value})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the button that replaces it on the later panels.
  choice: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
