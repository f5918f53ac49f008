import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../providers/hooks';
import {selectPosition} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {useTheme} from '../../styles/theme';
import {shadows} from '../../styles/tokens';

const DOT_DIAMETER = 20;
const HALO_RADIUS = 22;
const Z_INDEX = 10;

/** A position update re-renders only this component. */
export const UserLocationMarker = memo(
  function UserLocationMarkerContent(): ReactElement | null {
    const {t} = useTranslation('map');
    const {map} = useServices();
    const {colors} = useTheme();
    const position = useAppSelector(selectPosition);
    if (position === null) {
      return null;
    }
    return (
      <>
        {/* A layer, because a marker of this size would take taps from pins. */}
        <map.DotLayer
          id="user-location-halo"
          coordinates={[position]}
          color={colors.userLocationHalo}
          strokeColor={colors.transparent}
          radius={HALO_RADIUS}
        />
        <map.Marker
          id="user-location"
          coordinate={position}
          zIndex={Z_INDEX}
          accessibilityLabel={t('userLocation')}
          contentRevision="dot">
          <View style={styles.frame}>
            <View
              style={[
                styles.dot,
                {
                  backgroundColor: colors.userLocation,
                  borderColor: colors.ring,
                },
              ]}
            />
          </View>
        </map.Marker>
      </>
    );
  },
);

const styles = StyleSheet.create({
  frame: {padding: 3},
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    borderWidth: 3,
    boxShadow: shadows.floating,
  },
});
