import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectLocationStatus} from '../../../redux/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {editDraft} from '../../../redux/route/draftThunks';
import {ListRow} from '../../../ui/ListRow';
import type {SheetProps} from '../../../ui/overlay/Sheet';
import {useEnableLocation} from '../useEnableLocation';
import {PlacePickerSheet} from './PlacePickerSheet';

interface StartPointSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Called once a place is the draft's start. */
  onPicked(): void;
}

export function StartPointSheet({
  onPicked,
  ...props
}: StartPointSheetProps): ReactElement {
  const {t} = useTranslation('route');
  const dispatch = useAppDispatch();
  const enableLocation = useEnableLocation();
  const status = useAppSelector(selectLocationStatus);
  const descriptions = {
    denied: t('start.turnOn'),
    locating: t('start.locating'),
    noFix: t('start.noFix'),
    located: undefined,
  };

  function startAtCurrentLocation(): void {
    props.onClose();
    dispatch(editDraft({start: {kind: 'currentLocation'}}));
    if (status === 'denied') {
      void enableLocation();
    }
  }

  return (
    <PlacePickerSheet
      {...props}
      title={t('start.title')}
      suggestsStops
      leadingRow={
        <ListRow
          icon="locate-outline"
          label={t('start.currentLocation')}
          description={descriptions[status]}
          onPress={startAtCurrentLocation}
        />
      }
      onPick={place => {
        dispatch(editDraft({start: {kind: 'place', place: {...place}}}));
        onPicked();
      }}
    />
  );
}
