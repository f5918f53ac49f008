import {memo, type ReactElement, useMemo} from 'react';

import type {BoundingBox, Coordinate} from '../../domain/geo/types';
import {useRegions, useServices} from '../../providers/hooks';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {useTheme} from '../../styles/theme';

const LINE_WIDTH = 2.5;

function getOutline([west, south, east, north]: BoundingBox): Coordinate[] {
  return [
    {lat: south, lon: west},
    {lat: south, lon: east},
    {lat: north, lon: east},
    {lat: north, lon: west},
    {lat: south, lon: west},
  ];
}

function DownloadedAreaLines(): ReactElement {
  const {map} = useServices();
  const {colors} = useTheme();
  const regions = useRegions();
  const lines = useMemo(
    () =>
      regions
        .filter(region => region.isUsableOffline)
        .map(region => getOutline(region.bbox)),
    [regions],
  );
  return (
    <map.LineLayer
      id="region-outlines"
      lines={lines}
      color={colors.accent}
      width={LINE_WIDTH}
      isDashed
    />
  );
}

/** Outlines the downloaded areas while offline. */
export const RegionOutlines = memo(
  function RegionOutlinesContent(): ReactElement | null {
    return useAppSelector(selectIsOnline) ? null : <DownloadedAreaLines />;
  },
);
