import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  getLabelHeight,
  LABEL_METRICS,
} from '../../../domain/clustering/pinGeometry';
import type {PinLabel} from '../../../domain/clustering/types';
import {useTheme} from '../../../styles/theme';
import {radii, shadows} from '../../../styles/tokens';
import {Text} from '../../../ui/Text';

interface PinTitleProps {
  label: PinLabel;
  bottom: number;
}

/** Its size ignores the system text size, because the pin layout reserves a fixed box. */
export function PinTitle({label, bottom}: PinTitleProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.box,
        {bottom, width: label.width, height: getLabelHeight(label)},
      ]}>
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
  );
}

const styles = StyleSheet.create({
  box: {position: 'absolute', alignItems: 'center'},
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
