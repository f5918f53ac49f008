import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RADAR_RADII_M} from '../../domain/settings/settings';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useExternalActions} from '../../providers/useExternalActions';
import {useFormatters} from '../../providers/useFormatters';
import {selectPermission} from '../../redux/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {requestPermission} from '../../redux/permissions';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {PlaceRowSkeletons} from '../place/PlaceRowSkeletons';
import type {Radar} from './useRadar';

/** What Radar shows in each state that has no rows. Below the dial, a message needs no icon. */
export function RadarPlaceholder({radar}: {radar: Radar}): ReactElement {
  const {t} = useTranslation(['radar', 'common']);
  const dispatch = useAppDispatch();
  const {formatDistance} = useFormatters();
  const {openTab} = useAppNavigation();
  const {openSystemSettings} = useExternalActions();
  const canRequestLocation = useAppSelector(
    state => selectPermission(state, 'location') === 'requestable',
  );
  const widerRadiusM = RADAR_RADII_M.find(radiusM => radiusM > radar.radiusM);
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: openSystemSettings,
  };
  const allowAction = {
    label: t('denied.allow'),
    onPress: () => dispatch(requestPermission('location')),
  };

  switch (radar.status) {
    case 'denied':
      return (
        <EmptyState
          icon="location-outline"
          title={t('denied.title')}
          message={t('denied.message')}
          action={canRequestLocation ? allowAction : settingsAction}>
          {canRequestLocation && <Button variant="text" {...settingsAction} />}
        </EmptyState>
      );
    case 'noFix':
      return (
        <EmptyState
          icon="locate-outline"
          title={t('noFix.title')}
          message={t('noFix.message')}
          action={settingsAction}
        />
      );
    case 'failed':
      return (
        <EmptyState
          title={t('failed.title')}
          message={t('failed.message')}
          action={{label: t('common:retry'), onPress: radar.retry}}
        />
      );
    case 'outsideRegions':
      return (
        <EmptyState
          title={t('outsideRegions.title')}
          message={t('outsideRegions.message')}
          action={{
            label: t('common:openRegions'),
            onPress: () => openTab('Regions'),
          }}
        />
      );
    case 'empty':
      return (
        <EmptyState
          title={t('empty.title', {radius: formatDistance(radar.radiusM)})}
          message={t('empty.message')}
          action={
            widerRadiusM
              ? {
                  label: t('empty.widen', {
                    radius: formatDistance(widerRadiusM),
                  }),
                  onPress: () => radar.setRadiusM(widerRadiusM),
                }
              : {label: t('common:exploreMap'), onPress: () => openTab('Map')}
          }
        />
      );
    default:
      return <PlaceRowSkeletons />;
  }
}
