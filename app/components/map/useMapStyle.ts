import {useMemo} from 'react';

import type {Viewport} from '../../domain/geo/types';
import {getPackTemplate} from '../../domain/region/getPackTemplate';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import type {MapSource} from '../../services/mapSource/types';
import {createMapStyle, type MapStyle} from '../../styles/map/createMapStyle';
import {useTheme} from '../../styles/theme';
import {useRegionSelector} from '../regions/regionSelectors';

/** The result keeps its identity while its content is equal, as a new style reloads the map. */
export function useMapStyle(
  source: MapSource | null,
  viewport: Viewport,
): MapStyle {
  const {mapPalette} = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const packTemplate = useRegionSelector(regions =>
    getPackTemplate(regions, viewport, isOnline),
  );
  const sourceJson = JSON.stringify(
    source && {...source, tileTemplate: packTemplate ?? source.tileTemplate},
  );
  return useMemo(
    () => createMapStyle(mapPalette, JSON.parse(sourceJson)),
    [mapPalette, sourceJson],
  );
}
