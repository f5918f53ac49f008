import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Region} from '../../../domain/region/types';
import {useFormatters} from '../../../providers/useFormatters';
import {spacing} from '../../../styles/tokens';
import {Notice} from '../../../ui/Notice';
import {Tag} from '../../../ui/Tag';
import {Text} from '../../../ui/Text';
import {TranslationTag} from '../../translation/TranslationTag';
import {describeContents} from '../regionText';

/** The figures and tags of a region that works offline. */
export function RegionContents({region}: {region: Region}): ReactElement {
  const {t} = useTranslation('regions');
  const formatters = useFormatters();
  return (
    <View style={styles.contents}>
      <Text variant="secondary" color="textSecondary">
        {describeContents(t, formatters, region)}
      </Text>
      <View style={styles.tags}>
        {region.failure?.cause !== 'dataMissing' && (
          <Tag tone="success" icon="checkmark-circle" label={t('card.ready')} />
        )}
        {region.state === 'updating' && (
          <Tag tone="accent" icon="sync" label={t('job.updating')} />
        )}
        <TranslationTag region={region} />
        {region.missingPhotoCount > 0 && (
          <Tag
            icon="image-outline"
            label={t('card.missingPhotos', {count: region.missingPhotoCount})}
          />
        )}
      </View>
      {region.isIncomplete && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t('card.incomplete')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  contents: {gap: spacing.sm},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2},
});
