import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getPlaceKey} from '../../domain/place/identity';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../styles/tokens';
import {EmptyState} from '../../ui/EmptyState';
import {Text} from '../../ui/Text';
import {RegionProgressCard} from './RegionProgressCard';
import {SavedList} from './SavedList';
import {UnseenPlaceRow} from './UnseenPlaceRow';
import type {RegionPlaces} from './useRegionPlaces';
import {type UnseenRow, useUnseenRows} from './useUnseenRows';

function getRowKey(row: UnseenRow): string {
  return typeof row === 'string' ? row : getPlaceKey(row);
}

function getRowType(row: UnseenRow): string {
  return typeof row === 'string' ? 'heading' : 'place';
}

/** A progress card per region, then the unseen places of the selected region. */
export function UnseenPlaces({
  regions,
}: {
  regions: readonly RegionPlaces[];
}): ReactElement {
  const {t} = useTranslation('saved');
  const {t: tCommon} = useTranslation();
  const {openTab} = useAppNavigation();
  const {sortedRegions, selectedRegion, selectRegion, rows} =
    useUnseenRows(regions);
  const hasChoice = regions.length > 1;
  return (
    <SavedList
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <Text
            role="heading"
            variant="secondaryStrong"
            color="textSecondary"
            style={styles.heading}>
            {t(`unseen.headings.${item}`)}
          </Text>
        ) : (
          <UnseenPlaceRow place={item} />
        )
      }
      ListHeaderComponent={
        <View
          role={hasChoice ? 'radiogroup' : 'group'}
          aria-label={t('unseen.regionsLabel')}
          style={styles.cards}>
          {sortedRegions.map(region => (
            <RegionProgressCard
              key={region.id}
              region={region}
              isSelected={region === selectedRegion}
              onSelect={hasChoice ? () => selectRegion(region.id) : undefined}
            />
          ))}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="trophy-outline"
          title={t('unseen.completeTitle')}
          message={t('unseen.completeMessage', {name: selectedRegion.name})}
          action={{
            label: tCommon('openRegions'),
            onPress: () => openTab('Regions'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.sm, paddingVertical: spacing.sm},
  heading: {marginTop: spacing.sm, marginHorizontal: spacing.xs},
});
