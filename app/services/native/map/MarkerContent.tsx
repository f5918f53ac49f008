import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MapMarkerProps} from '../../platform/map';

/** The single native child that a MapLibre annotation requires. */
export function MarkerContent({
  accessibilityLabel,
  isDecorative = false,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onAccessibilityTap={onPress}
      collapsable={false}
      style={styles.content}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android crashes when it takes the snapshot of an empty view.
  content: {minWidth: 1, minHeight: 1},
});
