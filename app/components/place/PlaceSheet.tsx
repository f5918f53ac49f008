import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {type ReactElement, useMemo} from 'react';

import {getPlaceKey} from '../../domain/place/identity';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {placeDeselected, selectSelectedPlace} from '../../redux/selectionSlice';
import {SheetOverlay} from '../../ui/overlay/SheetOverlay';
import {PlaceActions} from './PlaceActions';
import {PlaceContent} from './PlaceContent';
import {usePlaceSheetHeight} from './usePlaceSheetHeight';

/** The one sheet that shows the selected place, above whichever screen is open. */
export function PlaceSheet({isOverMap}: {isOverMap: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectSelectedPlace);
  const collapsedHeight = usePlaceSheetHeight();
  const snapPoints = useMemo(
    () => [collapsedHeight, '100%'],
    [collapsedHeight],
  );

  function closeSheet(): void {
    dispatch(placeDeselected());
  }

  return (
    <SheetOverlay
      isOpen={place !== null}
      onClose={closeSheet}
      label={place?.title ?? ''}
      hasBackdrop={!isOverMap}
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      footer={place && <PlaceActions place={place} />}>
      {place && (
        <BottomSheetScrollView
          key={getPlaceKey(place)}
          enableFooterMarginAdjustment>
          <PlaceContent entry={place} onClose={closeSheet} />
        </BottomSheetScrollView>
      )}
    </SheetOverlay>
  );
}
