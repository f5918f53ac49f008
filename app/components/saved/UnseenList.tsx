import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../styles/tokens';
import {PlaceRowSkeletons} from '../place/PlaceRowSkeletons';
import {SavedEmptyState} from './SavedList';
import {UnseenPlaces} from './UnseenPlaces';
import {useRegionPlaces} from './useRegionPlaces';

export function UnseenList(): ReactElement {
  const {t} = useTranslation('saved');
  const {t: tCommon} = useTranslation();
  const {openTab} = useAppNavigation();
  const {data: regions, isError, refetch} = useRegionPlaces();
  if (isError) {
    return (
      <SavedEmptyState
        icon="alert-circle-outline"
        title={t('unseen.errorTitle')}
        message={t('unseen.errorMessage')}
        action={{label: tCommon('retry'), onPress: () => refetch()}}
      />
    );
  }
  if (regions === undefined) {
    return (
      <View style={styles.skeletons}>
        <PlaceRowSkeletons />
      </View>
    );
  }
  if (regions.length === 0) {
    return (
      <SavedEmptyState
        icon="compass-outline"
        title={t('unseen.emptyTitle')}
        message={t('unseen.emptyMessage')}
        action={{
          label: tCommon('openRegions'),
          onPress: () => openTab('Regions'),
        }}
      />
    );
  }
  return <UnseenPlaces regions={regions} />;
}

const styles = StyleSheet.create({
  skeletons: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});
