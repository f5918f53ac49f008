import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ActiveRegion} from '../../../domain/region/transitions';
import {useFormatters} from '../../../providers/useFormatters';
import {useIsSlow} from '../../../providers/useIsSlow';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {ProgressBar} from '../../../ui/ProgressBar';
import {Text} from '../../../ui/Text';
import {describeProgress} from '../regionText';
import {useRegionActions} from '../useRegionActions';
import {SkipPhotosButton} from './SkipPhotosButton';

/** Longer than a batch of requests takes on a slow connection. */
const STALL_THRESHOLD_MS = 15_000;

const PAUSE_STYLES = {
  queued: {icon: 'time-outline', color: 'textSecondary'},
  connection: {icon: 'cloud-offline-outline', color: 'warning'},
  cellularConsent: {icon: 'wifi', color: 'warning'},
} as const;

interface PauseLabelProps {
  reason: keyof typeof PAUSE_STYLES;
  isUpdate: boolean;
}

function PauseLabel({reason, isUpdate}: PauseLabelProps): ReactElement {
  const {t} = useTranslation('regions');
  const {icon, color} = PAUSE_STYLES[reason];
  return (
    <View style={styles.pause}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondaryStrong" color={color} style={styles.pauseText}>
        {reason === 'queued'
          ? t(isUpdate ? 'job.updateQueued' : 'job.queued')
          : t(`job.waiting.${reason}`)}
      </Text>
    </View>
  );
}

/** A job that is running, queued or waiting for a network. */
export function JobStatus({region}: {region: ActiveRegion}): ReactElement {
  const {t} = useTranslation('regions');
  const formatters = useFormatters();
  const {runCommand} = useRegionActions();
  const {id, name, job, state, waitingFor} = region;
  const pauseReason = waitingFor ?? (state === 'queued' ? 'queued' : null);
  const isStalled = useIsSlow(
    [pauseReason, job.phase, job.completedCount, region.progress].join(),
    pauseReason === null,
    STALL_THRESHOLD_MS,
  );
  const hintName = isStalled ? 'stalled' : pauseReason;
  return (
    <View style={styles.status}>
      {pauseReason === null ? (
        <Text variant="secondary" color="textSecondary">
          {describeProgress(t, formatters, job)}
        </Text>
      ) : (
        <PauseLabel reason={pauseReason} isUpdate={job.kind === 'update'} />
      )}
      <ProgressBar
        label={t('job.progress', {name})}
        progress={region.progress}
        color={pauseReason === null ? 'accent' : 'textSecondary'}
      />
      {hintName !== null && (
        <Text variant="caption" color="textSecondary">
          {t(`job.hints.${hintName}`)}
        </Text>
      )}
      {region.isUsableOffline && job.kind === 'download' && (
        <Text variant="secondary" color="success">
          {t('job.usable')}
        </Text>
      )}
      {waitingFor === 'cellularConsent' && (
        <Button
          variant="secondary"
          isCompact
          icon="cellular"
          label={t('cellular.allow')}
          onPress={() => runCommand(commands => commands.allowCellular(id))}
        />
      )}
      <SkipPhotosButton region={region} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {gap: spacing.sm},
  pause: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2},
  pauseText: {flex: 1},
});
