import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  BYTES_PER_MEGABYTE,
  METRES_PER_MILE,
} from '../../../common/createFormatters';
import {MAX_REGION_AREA_KM2} from '../../../domain/region/limits';
import {useFormatters} from '../../../providers/useFormatters';
import {useAppSelector} from '../../../redux/hooks';
import {selectUnits} from '../../../redux/settingsSlice';
import {Notice} from '../../../ui/Notice';
import {describeMissingSpace} from '../regionText';
import type {RegionPicker} from './useRegionPicker';

type NoticeProps = ComponentProps<typeof Notice>;

const LARGE_DOWNLOAD_BYTES = 500 * BYTES_PER_MEGABYTE;
const MAX_AREAS = {
  km: MAX_REGION_AREA_KM2,
  mi: Math.floor(MAX_REGION_AREA_KM2 / (METRES_PER_MILE / 1000) ** 2),
};

/** Shows what blocks the download, else its warnings, else how to choose the area. */
export function PickerNotices({picker}: {picker: RegionPicker}): ReactElement {
  const {t} = useTranslation('regions');
  const {t: tCommon} = useTranslation();
  const {formatSize} = useFormatters();
  const units = useAppSelector(selectUnits);
  const {areaError, requiredBytes, estimate} = picker;

  function getBlockingMessage(): string | null {
    if (areaError === 'areaTooLarge') {
      return t(`picker.tooLarge.${units}`, {area: MAX_AREAS[units]});
    }
    if (areaError === 'invalidArea') {
      return t('picker.invalidArea');
    }
    return requiredBytes === null
      ? null
      : describeMissingSpace(t, requiredBytes);
  }

  if (picker.isWorldView) {
    return <Notice icon="search" message={t('picker.chooseArea')} />;
  }

  const blockingMessage = getBlockingMessage();
  if (blockingMessage !== null) {
    return (
      <Notice tone="error" icon="alert-circle" message={blockingMessage} />
    );
  }

  const candidates: Array<NoticeProps | false> = [
    !picker.isOnline && {
      icon: 'cloud-offline-outline',
      message: t('picker.offline'),
    },
    estimate.status === 'slow' && {
      icon: 'hourglass-outline',
      message: t('picker.estimateSlow'),
    },
    estimate.status === 'failed' && {
      icon: 'alert-circle-outline',
      message: t('picker.estimateFailed'),
      action: {label: tCommon('retry'), onPress: estimate.retry},
    },
    estimate.result?.placeCount === 0 && {
      icon: 'map-outline',
      message: t('picker.noPlaces'),
    },
    (estimate.result?.sizeBytes ?? 0) > LARGE_DOWNLOAD_BYTES && {
      tone: 'warning',
      icon: 'warning',
      message: t('picker.large', {size: formatSize(LARGE_DOWNLOAD_BYTES)}),
    },
    picker.isCellular && {
      tone: 'warning',
      icon: 'cellular',
      message: t('picker.cellular'),
    },
  ];
  const notices = candidates.filter(notice => notice !== false);
  return notices.length === 0 ? (
    <Notice icon="move" message={t('picker.hint')} />
  ) : (
    <>
      {notices.map(notice => (
        <Notice key={notice.message} {...notice} />
      ))}
    </>
  );
}
