import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getPlaceKey} from '../../../domain/place/identity';
import type {PlaceEntry} from '../../../domain/place/types';
import {useAppDispatch} from '../../../redux/hooks';
import {placeSelected} from '../../../redux/selectionSlice';
import {spacing} from '../../../styles/tokens';
import {Sheet} from '../../../ui/overlay/Sheet';
import {PlaceRow} from '../../place/PlaceRow';

/** Up to this many rows, the sheet fits its content and is not virtualized. */
const MAX_SHORT_LIST_LENGTH = 5;

export interface PlaceList {
  title: string;
  subtitle?: string;
  places: readonly PlaceEntry[];
}

interface PlaceListSheetProps {
  /** Null closes the sheet. */
  list: PlaceList | null;
  onClose(): void;
}

export function PlaceListSheet({
  list,
  onClose,
}: PlaceListSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const places = list?.places ?? [];
  const isShort = places.length <= MAX_SHORT_LIST_LENGTH;

  function openPlace(place: PlaceEntry): void {
    onClose();
    dispatch(placeSelected(place));
  }

  function renderRow(place: PlaceEntry): ReactElement {
    return (
      <PlaceRow
        key={getPlaceKey(place)}
        place={place}
        variant="plain"
        onPress={openPlace}
      />
    );
  }

  return (
    <Sheet
      isOpen={list !== null}
      onClose={onClose}
      title={list?.title ?? ''}
      subtitle={list?.subtitle}
      height={isShort ? undefined : '75%'}>
      {isShort ? (
        <View style={styles.rows}>{places.map(renderRow)}</View>
      ) : (
        <BottomSheetFlatList
          data={places}
          keyExtractor={getPlaceKey}
          renderItem={({item}: {item: PlaceEntry}) => renderRow(item)}
          // Each mounted row requests its photo.
          windowSize={5}
          contentContainerStyle={[
            styles.rows,
            {paddingBottom: insets.bottom + spacing.lg},
          ]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({rows: {paddingHorizontal: spacing.sm}});
