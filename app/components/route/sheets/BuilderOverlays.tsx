import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {createEmptyDraft} from '../../../domain/itinerary/draft';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {openDraft} from '../../../redux/route/draftThunks';
import {getDraftAsItinerary} from '../../../redux/route/itineraryThunks';
import {selectDraftItinerary} from '../../../redux/route/selectors';
import {ConfirmDialog} from '../../../ui/overlay/ConfirmDialog';
import type {SheetProps} from '../../../ui/overlay/Sheet';
import type {BuilderOverlay} from '../builder/useBuilderOverlay';
import type {RouteBuilder} from '../builder/useRouteBuilder';
import {useAddStop} from '../useAddStop';
import {useItineraryActions} from '../itineraries/useItineraryActions';
import {HoursSheet} from './HoursSheet';
import {ItineraryMenu} from '../itineraries/ItineraryMenu';
import {NameDialog} from '../itineraries/NameDialog';
import {PlacePickerSheet} from './PlacePickerSheet';
import {ReplaceDraftDialog} from './ReplaceDraftDialog';
import {StartPointSheet} from './StartPointSheet';
import {StartTimeSheet} from './StartTimeSheet';

export function BuilderOverlays({
  builder,
}: {
  builder: RouteBuilder;
}): ReactElement {
  const {t} = useTranslation('route');
  const {saveDraftAs, exportGpx} = useItineraryActions();
  const addStop = useAddStop();
  const dispatch = useAppDispatch();
  const itinerary = useAppSelector(selectDraftItinerary);
  const {overlay, setOverlay, name, hasEnoughStops} = builder;

  function getOpenProps(
    ownOverlay: BuilderOverlay,
  ): Pick<SheetProps, 'isOpen' | 'onClose'> {
    return {isOpen: overlay === ownOverlay, onClose: () => setOverlay(null)};
  }

  return (
    <>
      <StartPointSheet
        {...getOpenProps('start')}
        onPicked={builder.handleStartPicked}
      />
      <StartTimeSheet overlay={overlay} setOverlay={setOverlay} />
      <HoursSheet {...getOpenProps('hours')} />
      <PlacePickerSheet
        {...getOpenProps('addStop')}
        title={t('stop.add')}
        suggestsStops={false}
        onPick={addStop}
      />
      <ItineraryMenu
        {...getOpenProps('menu')}
        itinerary={itinerary}
        actions={[
          {
            icon: 'add-circle-outline',
            label: t('itinerary.new'),
            onPress: () => dispatch(openDraft(createEmptyDraft())),
          },
          {
            icon: 'share-outline',
            label: t('itinerary.export'),
            isDisabled: !hasEnoughStops,
            onPress: () => exportGpx(dispatch(getDraftAsItinerary(name))),
          },
        ]}
      />
      <NameDialog
        {...getOpenProps('name')}
        title={t('itinerary.saveTitle')}
        initialValue={name}
        onSubmit={saveDraftAs}
      />
      <ConfirmDialog
        {...getOpenProps('replaceWalk')}
        title={t('walk.replaceTitle')}
        message={t('walk.replaceMessage')}
        confirmLabel={t('walk.start')}
        onConfirm={builder.openNewWalk}
      />
      <ReplaceDraftDialog name={name} hasEnoughStops={hasEnoughStops} />
    </>
  );
}
