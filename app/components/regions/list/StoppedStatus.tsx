import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Region} from '../../../domain/region/types';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Text} from '../../../ui/Text';
import {describeFailure, getFailureHint, isPartlyDamaged} from '../regionText';
import {useRegionActions} from '../useRegionActions';
import {SkipPhotosButton} from './SkipPhotosButton';

const MIN_HINT_WIDTH = 110;

/** A job that failed or was cancelled, with the button that runs it again. */
export function StoppedStatus({region}: {region: Region}): ReactElement | null {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {runCommand} = useRegionActions();
  const {fontScale} = useWindowDimensions();
  const {id, name, state, failure} = region;
  if (failure === null && state !== 'cancelled') {
    return null;
  }
  const failureColor = isPartlyDamaged(region) ? 'warning' : 'error';
  const isNothingStored =
    failure === null ||
    (failure.cause === 'dataMissing' && !region.isUsableOffline);
  return (
    <View style={styles.status}>
      <Text
        aria-live="polite"
        variant="secondaryStrong"
        color={failure ? failureColor : 'textSecondary'}>
        {failure ? describeFailure(t, region, failure) : t('card.cancelled')}
      </Text>
      <View style={styles.row}>
        <Text
          variant="caption"
          color="textSecondary"
          style={[styles.hint, {flexBasis: MIN_HINT_WIDTH * fontScale}]}>
          {failure
            ? getFailureHint(t, region, failure)
            : t('card.cancelledHint')}
        </Text>
        <Button
          variant="secondary"
          isCompact
          icon={isNothingStored ? 'cloud-download-outline' : 'refresh'}
          label={isNothingStored ? t('card.restart') : tCommon('retry')}
          accessibilityLabel={t(
            isNothingStored ? 'card.restartLabel' : 'failure.retry',
            {name},
          )}
          onPress={() => runCommand(commands => commands.retry(id))}
        />
      </View>
      <SkipPhotosButton region={region} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {gap: spacing.xs + 2},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  hint: {flexGrow: 1, flexShrink: 1},
});
