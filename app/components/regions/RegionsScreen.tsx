import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {useAppNavigation} from '../../navigation/useAppNavigation';
import {spacing} from '../../styles/tokens';
import type {ButtonProps} from '../../ui/Button';
import {ButtonBar} from '../../ui/ButtonBar';
import {EmptyState} from '../../ui/EmptyState';
import {Screen} from '../../ui/Screen';
import {RegionCard} from './list/RegionCard';
import {RegionOverlays, type RegionOverlay} from './list/RegionOverlays';
import {StorageMeter} from './list/StorageMeter';
import {StorageProblems} from './list/StorageProblems';
import {selectRegionIds, useRegionSelector} from './regionSelectors';

export function RegionsScreen(): ReactElement {
  const {t} = useTranslation('regions');
  const {openScreen} = useAppNavigation();
  const regionIds = useRegionSelector(selectRegionIds);
  const [overlay, setOverlay] = useState<RegionOverlay | null>(null);
  const downloadButton: ButtonProps = {
    label: t('downloadRegion'),
    icon: 'add',
    onPress: () => openScreen('RegionPicker'),
  };
  return (
    <Screen title={t('title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <StorageMeter />
        <StorageProblems />
        {regionIds.map(regionId => (
          <RegionCard
            key={regionId}
            regionId={regionId}
            onOpenOverlay={setOverlay}
          />
        ))}
        {regionIds.length === 0 && (
          <EmptyState
            icon="cloud-download-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={downloadButton}
          />
        )}
      </ScrollView>
      {regionIds.length > 0 && <ButtonBar buttons={[downloadButton]} />}
      <RegionOverlays overlay={overlay} onChange={setOverlay} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.md,
  },
});
