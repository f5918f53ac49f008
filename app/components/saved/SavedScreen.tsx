import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Screen} from '../../ui/Screen';
import {HeadingProvider} from '../place/HeadingProvider';
import {ItineraryList} from '../route/itineraries/ItineraryList';
import {DataProblemNotice} from './DataProblemNotice';
import {FavouriteList} from './FavouriteList';
import {SeenList} from './SeenList';
import {UnderlinedTabs} from './UnderlinedTabs';
import {UnseenList} from './UnseenList';

const TABS = ['favourites', 'seen', 'unseen', 'itineraries'] as const;

type SavedTab = (typeof TABS)[number];

const TAB_CONTENTS = {
  favourites: FavouriteList,
  seen: SeenList,
  unseen: UnseenList,
  itineraries: ItineraryList,
};

export function SavedScreen(): ReactElement {
  const {t} = useTranslation('saved');
  const [tab, setTab] = useState<SavedTab>('favourites');
  const TabContent = TAB_CONTENTS[tab];
  return (
    <Screen title={t('title')}>
      <UnderlinedTabs
        options={TABS.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      <DataProblemNotice style={styles.notice} />
      <HeadingProvider>
        <TabContent />
      </HeadingProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginTop: spacing.md, marginHorizontal: spacing.lg},
});
