import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Region} from '../../../domain/region/types';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Text} from '../../../ui/Text';
import {describeFailure} from '../regionText';
import {useRegionActions} from '../useRegionActions';
import {SkipPhotosButton} from './SkipPhotosButton';

/** A job that failed or was cancelled, with the button that runs it again. */
export function StoppedStatus({region}: {region: Region}): ReactElement | null {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {runCommand} = useRegionActions();
  const {id, name, state, failure} = region;
  if (failure === null && state !== 'cancelled') {
    return null;
  }
  return (
    <View style={styles.status}>
      <View style={styles.row}>
        {failure === null ? (
          <View style={styles.text}>
            <Text variant="secondaryStrong" color="textSecondary">
              {t('card.cancelled')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('card.cancelledHint')}
            </Text>
          </View>
        ) : (
          <View aria-live="polite" style={styles.text}>
            <Text variant="secondaryStrong" color="error">
              {describeFailure(t, region, failure)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`failure.hints.${failure.cause}`)}
            </Text>
          </View>
        )}
        <Button
          variant="secondary"
          isCompact
          icon={failure ? 'refresh' : 'cloud-download-outline'}
          label={failure ? tCommon('retry') : t('card.restart')}
          accessibilityLabel={t(
            failure ? 'failure.retry' : 'card.restartLabel',
            {name},
          )}
          onPress={() => runCommand(commands => commands.retry(id))}
          style={styles.button}
        />
      </View>
      <SkipPhotosButton region={region} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {gap: spacing.sm, pointerEvents: 'box-none'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2},
  // Clears the touch area of the menu button above.
  button: {alignSelf: 'flex-end', marginTop: spacing.sm},
});
