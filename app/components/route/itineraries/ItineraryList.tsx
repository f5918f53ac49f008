import {type ReactElement, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {createDraftFromItinerary} from '../../../domain/itinerary/draft';
import type {Itinerary} from '../../../domain/itinerary/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {openDraft} from '../../../redux/route/draftThunks';
import {selectItineraries} from '../../../redux/savedSlice';
import {spacing} from '../../../styles/tokens';
import {EmptyState} from '../../../ui/EmptyState';
import {ItineraryCard} from './ItineraryCard';
import {ItineraryMenu} from './ItineraryMenu';
import {useItineraryActions} from './useItineraryActions';

export function ItineraryList(): ReactElement {
  const {t} = useTranslation('route');
  const {openTab} = useAppNavigation();
  const {exportGpx} = useItineraryActions();
  const dispatch = useAppDispatch();
  const itineraries = useAppSelector(selectItineraries);
  const [menuItinerary, setMenuItinerary] = useState<Itinerary>();

  function openItinerary(itinerary: Itinerary): void {
    dispatch(openDraft(createDraftFromItinerary(itinerary)));
    openTab('Route');
  }

  return (
    <>
      <FlatList
        data={itineraries}
        keyExtractor={itinerary => itinerary.id}
        contentContainerStyle={styles.content}
        renderItem={({item}) => (
          <ItineraryCard
            itinerary={item}
            onOpen={() => openItinerary(item)}
            onOpenMenu={() => setMenuItinerary(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="walk-outline"
            title={t('itinerary.emptyTitle')}
            message={t('itinerary.emptyMessage')}
            action={{
              label: t('itinerary.emptyAction'),
              onPress: () => openTab('Route'),
            }}
          />
        }
      />
      <ItineraryMenu
        isOpen={menuItinerary !== undefined}
        onClose={() => setMenuItinerary(undefined)}
        itinerary={menuItinerary}
        actions={
          menuItinerary
            ? [
                {
                  label: t('itinerary.export'),
                  icon: 'share-outline',
                  onPress: () => exportGpx(menuItinerary),
                },
              ]
            : []
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.md,
  },
});
