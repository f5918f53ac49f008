import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';

import type {Cluster, PinLayout} from '../../../domain/clustering/types';
import {getPlaceKey} from '../../../domain/place/identity';
import type {PlaceEntry} from '../../../domain/place/types';
import {useServices} from '../../../providers/hooks';
import {useTheme} from '../../../styles/theme';
import {ClusterMarker} from './ClusterMarker';

const DOT_RADIUS = 3.5;

interface PinLayerProps {
  layout: PinLayout;
  onClusterPress(cluster: Cluster): void;
}

export function PinLayer(props: PinLayerProps): ReactElement {
  const {pins, dots} = props.layout;
  const {map} = useServices();
  const {colors} = useTheme();
  const dotCoordinates = useMemo(() => dots.map(dot => dot.place), [dots]);

  // A constant handler lets unchanged markers skip their render.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const handlePinPress = useCallback((place: PlaceEntry) => {
    const {layout, onClusterPress} = latestProps.current;
    const pin = layout.pins.find(candidate => candidate.place === place);
    if (pin) {
      onClusterPress(pin);
    }
  }, []);

  return (
    <>
      <map.DotLayer
        id="place-dots"
        coordinates={dotCoordinates}
        color={colors.accent}
        strokeColor={colors.surface}
        radius={DOT_RADIUS}
        onPress={index => props.onClusterPress(dots[index])}
      />
      {pins.map(pin => (
        <ClusterMarker
          key={getPlaceKey(pin.place)}
          pin={pin}
          onPress={handlePinPress}
        />
      ))}
    </>
  );
}
