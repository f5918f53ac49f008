import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getPlaceKey} from '../../domain/place/identity';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  placeDeselected,
  selectSelectedPlace,
  sheetContentMeasured,
} from '../../redux/selectionSlice';
import {SHEET_HANDLE_HEIGHT} from '../../ui/overlay/SheetFrame';
import {SheetOverlay} from '../../ui/overlay/SheetOverlay';
import {useToastOffset} from '../../ui/toastOffset';
import {useLayoutHeight} from '../../ui/useLayoutHeight';
import {PlaceActions} from './PlaceActions';
import {PlaceContent} from './PlaceContent';
import {
  useMaxPlaceSheetHeight,
  usePlaceSheetHeight,
} from './usePlaceSheetHeight';

/** The sheet adds its collapsed height, which fits the content. */
const SNAP_POINTS = ['100%'];

/** The one sheet that shows the selected place, above whichever screen is open. */
export function PlaceSheet({isOverMap}: {isOverMap: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectSelectedPlace);
  const maxHeight = useMaxPlaceSheetHeight();
  const height = usePlaceSheetHeight();
  const [footerHeight, onFooterLayout] = useLayoutHeight(0);
  useToastOffset(place ? height : null);

  function closeSheet(): void {
    dispatch(placeDeselected());
  }

  return (
    <SheetOverlay
      isOpen={place !== null}
      onClose={closeSheet}
      label={place?.title ?? ''}
      contentKey={place ? getPlaceKey(place) : undefined}
      hasBackdrop={!isOverMap}
      maxDynamicContentSize={maxHeight}
      snapPoints={SNAP_POINTS}
      footer={
        place && <PlaceActions place={place} onLayout={onFooterLayout} />
      }>
      {place && (
        <BottomSheetScrollView
          key={getPlaceKey(place)}
          onContentSizeChange={(_width, contentHeight) =>
            dispatch(sheetContentMeasured(contentHeight + SHEET_HANDLE_HEIGHT))
          }>
          <PlaceContent
            entry={place}
            isOverMap={isOverMap}
            onClose={closeSheet}
          />
          {/* The footer floats over the content. */}
          <View style={{height: footerHeight}} />
        </BottomSheetScrollView>
      )}
    </SheetOverlay>
  );
}
