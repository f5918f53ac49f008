import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getLanguage} from '../../domain/language';
import {RADAR_RADII_M, UNIT_SYSTEMS} from '../../domain/settings/settings';
import {useFormatters} from '../../providers/useFormatters';
import {useUpdateSettings} from '../../providers/useUpdateSettings';
import {useAppSelector} from '../../redux/hooks';
import {selectSettings} from '../../redux/settingsSlice';
import {ListGroup} from '../../ui/ListGroup';
import {ListRow} from '../../ui/ListRow';
import {OptionSheet} from '../../ui/overlay/OptionSheet';
import {LanguageSheet} from './LanguageSheet';

type SheetName = 'language' | 'units' | 'radius';

export function ReadingSettings(): ReactElement {
  const {t} = useTranslation('settings');
  const {formatDistance} = useFormatters();
  const {lang, units, radarRadiusM} = useAppSelector(selectSettings);
  const updateSettings = useUpdateSettings();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  function getRowProps(name: SheetName) {
    return {
      label: t(`${name}.title`),
      hasChevron: true,
      onPress: () => setOpenSheet(name),
    };
  }

  function getSheetProps(name: SheetName) {
    return {
      title: t(`${name}.title`),
      subtitle: t(`${name}.hint`),
      isOpen: openSheet === name,
      onClose: () => setOpenSheet(null),
    };
  }

  return (
    <>
      <ListGroup title={t('reading')}>
        <ListRow
          {...getRowProps('language')}
          icon="language-outline"
          value={getLanguage(lang).nativeName}
        />
        <ListRow
          {...getRowProps('units')}
          icon="speedometer-outline"
          value={t(`units.${units}`)}
        />
        <ListRow
          {...getRowProps('radius')}
          icon="radio-outline"
          value={formatDistance(radarRadiusM)}
        />
      </ListGroup>
      <LanguageSheet
        {...getSheetProps('language')}
        value={lang}
        onChange={value => updateSettings({lang: value})}
      />
      <OptionSheet
        {...getSheetProps('units')}
        options={UNIT_SYSTEMS.map(value => ({
          value,
          label: t(`units.${value}`),
        }))}
        value={units}
        onChange={value => updateSettings({units: value})}
      />
      <OptionSheet
        {...getSheetProps('radius')}
        options={RADAR_RADII_M.map(value => ({
          value,
          label: formatDistance(value),
        }))}
        value={radarRadiusM}
        onChange={value => updateSettings({radarRadiusM: value})}
      />
    </>
  );
}
