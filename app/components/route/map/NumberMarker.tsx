import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Coordinate} from '../../../domain/geo/types';
import {useServices} from '../../../providers/hooks';
import {shadows, sizes} from '../../../styles/tokens';
import {NumberBadge} from '../../../ui/NumberBadge';
import {NUMBER_DIAMETER} from './getMarkerLayouts';

/** Above photo pins, which would hide it, and below the selected pin. */
const Z_INDEX = 3;

interface NumberMarkerProps {
  id: string;
  coordinate: Coordinate;
  number: number;
  accessibilityLabel: string;
  onPress(): void;
}

/** Marks a stop that has no room for a photo. */
export function NumberMarker({
  number,
  ...markerProps
}: NumberMarkerProps): ReactElement {
  const {map} = useServices();
  return (
    <map.Marker
      {...markerProps}
      zIndex={Z_INDEX}
      contentRevision={String(number)}>
      <View aria-hidden style={styles.target}>
        <NumberBadge
          text={String(number)}
          diameter={NUMBER_DIAMETER}
          style={styles.badge}
        />
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  target: {padding: (sizes.touchTarget - NUMBER_DIAMETER) / 2},
  badge: {paddingHorizontal: 0, boxShadow: shadows.card},
});
