import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';

import {isActiveRegion} from '../../../domain/region/transitions';
import {maxFontScales, sizes, spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {ClampedText} from '../../../ui/ClampedText';
import {IconButton} from '../../../ui/IconButton';
import {Touchable} from '../../../ui/Touchable';
import {TranslationStatus} from '../../translation/TranslationStatus';
import {useRegion} from '../regionSelectors';
import {useRegionActions} from '../useRegionActions';
import {JobStatus} from './JobStatus';
import {RegionContents} from './RegionContents';
import {RegionMosaic} from './RegionMosaic';
import type {RegionOverlay} from './RegionOverlays';
import {StoppedStatus} from './StoppedStatus';

interface RegionCardProps {
  regionId: string;
  onOpenOverlay(overlay: RegionOverlay): void;
}

/** Subscribes to its own region, so that download progress re-renders no other card. */
export const RegionCard = memo(function RegionCardContent({
  regionId,
  onOpenOverlay,
}: RegionCardProps): ReactElement | null {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {runCommand, showOnMap} = useRegionActions();
  const region = useRegion(regionId);
  if (!region) {
    return null;
  }
  const {name, job, isUsableOffline} = region;
  const isFirstDownload = job?.kind === 'download';
  const showsContents = isUsableOffline && !isFirstDownload;

  function cancelJob(): void {
    if (isFirstDownload && isUsableOffline) {
      onOpenOverlay({type: 'cancel', regionId});
    } else {
      runCommand(commands => commands.cancel(regionId));
    }
  }

  return (
    <Card>
      {/* Extends the title's touch area. Screen readers reach the controls inside it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => showOnMap(region)}
        style={({pressed}) => pressed && styles.pressed}>
        {showsContents && <RegionMosaic regionId={regionId} />}
        <View style={styles.header}>
          <Touchable
            aria-label={t('card.show', {name})}
            onPress={() => showOnMap(region)}
            style={styles.title}>
            <ClampedText
              variant="cardTitle"
              numberOfLines={2}
              maxFontSizeMultiplier={maxFontScales.title}>
              {name}
            </ClampedText>
          </Touchable>
          {isActiveRegion(region) ? (
            <Button
              variant="text"
              isCompact
              maxFontSizeMultiplier={maxFontScales.toolbar}
              label={tCommon('cancel')}
              accessibilityLabel={t('job.cancel', {name})}
              onPress={cancelJob}
            />
          ) : (
            <IconButton
              icon="ellipsis-horizontal"
              color="textSecondary"
              label={t('card.actions', {name})}
              onPress={() => onOpenOverlay({type: 'menu', regionId})}
            />
          )}
        </View>
        <View style={styles.body}>
          {showsContents && <RegionContents region={region} />}
          {isActiveRegion(region) ? (
            <JobStatus region={region} />
          ) : (
            <StoppedStatus region={region} />
          )}
          <TranslationStatus region={region} />
        </View>
      </Pressable>
    </Card>
  );
});

const styles = StyleSheet.create({
  pressed: {opacity: 0.8},
  header: {
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  title: {flex: 1, minHeight: sizes.touchTarget, paddingVertical: 10},
  body: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
