import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {BackupRegion} from '../../domain/backup/backupSchema';
import {getLanguage} from '../../domain/language';
import {useRuntime} from '../../providers/hooks';
import {useFormatters} from '../../providers/useFormatters';
import {spacing} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {ClampedText} from '../../ui/ClampedText';
import {Tag} from '../../ui/Tag';
import {Text} from '../../ui/Text';
import {showToast} from '../../ui/toast';
import {describeRequestError} from '../regions/regionText';

const MIN_TEXT_WIDTH = 110;

/** A region of a restored backup, with a button that queues its download. */
export function RegionOfferRow({region}: {region: BackupRegion}): ReactElement {
  const {t} = useTranslation('settings');
  const {t: tRegions} = useTranslation('regions');
  const {formatSize} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const {regions} = useRuntime();
  const [status, setStatus] = useState<'offered' | 'starting' | 'queued'>(
    'offered',
  );
  const {name, bbox, lang, sizeBytes} = region;

  async function downloadRegion(): Promise<void> {
    setStatus('starting');
    try {
      await regions.download({
        name,
        bbox,
        lang,
        allowsCellular: false,
        estimatedBytes: sizeBytes,
      });
      setStatus('queued');
    } catch (error) {
      setStatus('offered');
      showToast(describeRequestError(tRegions, error));
    }
  }

  return (
    <View style={styles.row}>
      <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <ClampedText variant="bodyStrong" numberOfLines={2}>
          {name}
        </ClampedText>
        <Text variant="caption" color="textSecondary">
          {formatSize(sizeBytes)} · {getLanguage(lang).nativeName}
        </Text>
      </View>
      {status === 'queued' ? (
        <Tag
          tone="success"
          icon="checkmark"
          label={t('backup.regions.queued')}
        />
      ) : (
        <Button
          variant="secondary"
          isCompact
          icon="cloud-download-outline"
          label={t('backup.regions.download')}
          accessibilityLabel={t('backup.regions.downloadLabel', {name})}
          isLoading={status === 'starting'}
          onPress={downloadRegion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flexGrow: 1, flexShrink: 1},
});
