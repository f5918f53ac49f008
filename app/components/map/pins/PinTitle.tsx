import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getLabelHeight,
  LABEL_METRICS,
} from '../../../domain/clustering/pinGeometry';
import type {PinLabel} from '../../../domain/clustering/types';
import {useServices} from '../../../providers/hooks';
import type {MapMarkerProps} from '../../../services/platform/map';
import {useTheme} from '../../../styles/theme';
import {radii, shadows} from '../../../styles/tokens';
import {Text} from '../../../ui/Text';

/** Room for the shadow, as Android clips a marker to its layout box. */
const SHADOW_MARGIN = 3;

interface PinTitleProps extends Pick<
  MapMarkerProps,
  'id' | 'coordinate' | 'zIndex' | 'onPress'
> {
  label: PinLabel;
  pinRadius: number;
}

/**
 * The title below a pin. It is a separate marker, because one box around both
 * would take the taps on neighbouring pins. Its size ignores the system text
 * size, because the pin layout reserves a fixed box.
 */
export function PinTitle({
  label,
  pinRadius,
  ...markerProps
}: PinTitleProps): ReactElement {
  const {map} = useServices();
  const {colors, isDark} = useTheme();
  const height = getLabelHeight(label);
  return (
    <map.Marker
      {...markerProps}
      offsetY={pinRadius + height / 2}
      accessibilityLabel={label.lines.join(' ')}
      isDecorative
      contentRevision={[label.lines, isDark].join()}>
      <View style={[styles.box, {width: label.width, height}]}>
        <View style={[styles.plate, {backgroundColor: colors.surface}]}>
          {label.lines.map((line, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.text}>
              {line}
            </Text>
          ))}
        </View>
      </View>
    </map.Marker>
  );
}

const styles = StyleSheet.create({
  box: {margin: SHADOW_MARGIN, alignItems: 'center'},
  plate: {
    maxWidth: '100%',
    marginTop: LABEL_METRICS.gap,
    paddingHorizontal: LABEL_METRICS.horizontalPadding,
    paddingVertical: LABEL_METRICS.verticalPadding,
    borderRadius: radii.thumbnail,
    boxShadow: shadows.card,
  },
  text: {
    fontSize: LABEL_METRICS.fontSize,
    lineHeight: LABEL_METRICS.lineHeight,
    fontWeight: '600',
    textAlign: 'center',
  },
});
