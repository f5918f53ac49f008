import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Camera, Viewport} from '../../domain/geo/types';
import {useServices} from '../../providers/hooks';
import {useTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';
import {Text} from '../../ui/Text';
import {type BaseMapHandle, useBaseMapCamera} from './useBaseMapCamera';
import {useMapSource} from './useMapSource';
import {useMapStyle} from './useMapStyle';

export type {BaseMapHandle};

/** The strip above `bottomInset` that controls must leave free for the credits. */
export const CREDITS_HEIGHT = 24;

interface BaseMapProps {
  ref?: Ref<BaseMapHandle>;
  initialCamera: Camera;
  accessibilityLabel: string;
  /** The height of whatever covers the bottom of the map; the credits sit above it. */
  bottomInset?: number;
  onViewportChange?(viewport: Viewport): void;
  onPress?(): void;
  /** Drawn over the map and under the credits. */
  overlay?: ReactNode;
  /** Markers and layers. */
  children?: ReactNode;
}

/** The themed map with its credits. It fills its parent. */
export function BaseMap({
  ref,
  bottomInset = 0,
  overlay,
  onViewportChange,
  ...viewProps
}: BaseMapProps): ReactElement {
  const {map} = useServices();
  const {colors} = useTheme();
  const {viewRef, trackViewport, applyPendingMove} = useBaseMapCamera(ref);
  const [viewport, setViewport] = useState({
    ...viewProps.initialCamera,
    width: 0,
    height: 0,
  });
  const source = useMapSource();
  const mapStyle = useMapStyle(source, viewport);

  function handleViewportChange(nextViewport: Viewport): void {
    setViewport(nextViewport);
    trackViewport(nextViewport);
    onViewportChange?.(nextViewport);
    // Last, as a map may report the end of a jump synchronously.
    applyPendingMove();
  }

  return (
    <View style={styles.container}>
      <map.View
        {...viewProps}
        ref={viewRef}
        mapStyle={mapStyle}
        onViewportChange={handleViewportChange}
      />
      {overlay}
      {source !== null && source.attribution !== '' && (
        <View style={[styles.credits, {bottom: bottomInset + spacing.xs}]}>
          <View style={[styles.backdrop, {backgroundColor: colors.surface}]} />
          <Text
            variant="small"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.text}>
            {source.attribution}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  credits: {
    position: 'absolute',
    left: spacing.md,
    maxWidth: '92%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    pointerEvents: 'none',
  },
  backdrop: {
    ...StyleSheet.absoluteFill,
    borderRadius: spacing.xs,
    opacity: 0.7,
  },
  text: {fontSize: 10, fontWeight: '400'},
});
