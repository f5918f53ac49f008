import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getPlaceKey} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {useServices} from '../../providers/hooks';
import {useTheme} from '../../styles/theme';
import {shadows, sizes} from '../../styles/tokens';
import {Text} from '../../ui/Text';

const DIAMETER = 22;
/** Above photo pins, which would hide it, and below the selected pin. */
const Z_INDEX = 3;

interface NumberMarkerProps {
  place: PlaceEntry;
  number: number;
  accessibilityLabel: string;
  onPress(): void;
}

/** Marks a stop that has no room for a photo. */
export function NumberMarker({
  place,
  number,
  ...markerProps
}: NumberMarkerProps): ReactElement {
  const {map} = useServices();
  const {colors} = useTheme();
  return (
    <map.Marker
      {...markerProps}
      id={`${getPlaceKey(place)}:number`}
      coordinate={place}
      zIndex={Z_INDEX}
      contentRevision={String(number)}>
      <View aria-hidden style={styles.target}>
        <View
          style={[
            styles.disc,
            {backgroundColor: colors.accent, borderColor: colors.ring},
          ]}>
          <Text
            variant="small"
            color="onAccent"
            allowFontScaling={false}
            style={styles.number}>
            {number}
          </Text>
        </View>
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  target: {padding: (sizes.touchTarget - DIAMETER) / 2},
  disc: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.card,
  },
  number: {fontWeight: '700'},
});
