import {useNavigation} from '@react-navigation/native';
import {type RefObject, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getExpansionCamera} from '../../domain/clustering/getExpansionCamera';
import {listMembers} from '../../domain/clustering/listMembers';
import type {Cluster, PinLayout} from '../../domain/clustering/types';
import type {Viewport} from '../../domain/geo/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {recordCamera} from '../../redux/mapSlice';
import {
  placeDeselected,
  placeSelected,
  selectSelectedPlace,
} from '../../redux/selectionSlice';
import {MAX_MAP_ZOOM} from '../../services/platform/map';
import {showToast} from '../../ui/toast';
import type {BaseMapHandle} from './BaseMap';
import {type UserCamera, useUserCamera} from './camera/useUserCamera';
import {useCameraFocus} from './camera/useCameraFocus';
import type {PlaceList} from './controls/PlaceListSheet';
import {
  type ControlLayout,
  useControlLayout,
} from './controls/useControlLayout';
import {useMapPins} from './pins/useMapPins';
import type {PlacesInArea} from './usePlacesInArea';

interface MapScreenModel {
  mapRef: RefObject<BaseMapHandle | null>;
  camera: UserCamera;
  controls: ControlLayout;
  layout: PinLayout;
  area: PlacesInArea;
  placeList: PlaceList | null;
  hasSelection: boolean;
  /** Loading has ended and no place is in view. */
  isEmpty: boolean;
  handleViewportChange(viewport: Viewport): void;
  handleMapPress(): void;
  handleClusterPress(cluster: Cluster): void;
  listVisiblePlaces(): void;
  closePlaceList(): void;
}

export function useMapScreen(): MapScreenModel {
  const {t} = useTranslation('map');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const mapRef = useRef<BaseMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [placeList, setPlaceList] = useState<PlaceList | null>(null);
  const hasSelection = useAppSelector(
    state => selectSelectedPlace(state) !== null,
  );
  const controls = useControlLayout(viewport, hasSelection);
  const {layout, area} = useMapPins(viewport, controls.obstacles, () => {
    if (navigation.isFocused()) {
      showToast(t('retrying'));
    }
  });
  const camera = useUserCamera(mapRef);
  useCameraFocus(mapRef, viewport !== null, controls.padding);

  function handleClusterPress(cluster: Cluster): void {
    if (cluster.count === 1) {
      dispatch(placeSelected(cluster.place));
      return;
    }
    dispatch(placeDeselected());
    const expansionCamera =
      viewport && getExpansionCamera(cluster, viewport.zoom, MAX_MAP_ZOOM);
    if (expansionCamera) {
      mapRef.current?.moveCamera(expansionCamera);
    } else {
      setPlaceList({
        title: t('list.clusterTitle', {count: cluster.count}),
        places: cluster.getMembers(),
      });
    }
  }

  return {
    mapRef,
    camera,
    controls,
    layout,
    area,
    placeList,
    hasSelection,
    isEmpty:
      viewport !== null &&
      !area.isLoading &&
      layout.visibleClusters.length === 0,
    handleViewportChange(nextViewport) {
      setViewport(nextViewport);
      camera.trackViewport(nextViewport);
      dispatch(recordCamera(nextViewport));
    },
    handleMapPress: () => dispatch(placeDeselected()),
    handleClusterPress,
    listVisiblePlaces: () =>
      setPlaceList({
        title: t('list.title'),
        subtitle: t(
          area.isTruncated || area.isTooWide
            ? 'list.partialSubtitle'
            : 'list.subtitle',
        ),
        places: listMembers(layout.visibleClusters, area.places),
      }),
    closePlaceList: () => setPlaceList(null),
  };
}
