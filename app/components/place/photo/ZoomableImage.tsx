import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useZoomGesture, type ZoomCallbacks} from './useZoomGesture';

interface ZoomableImageProps extends ZoomCallbacks {
  /** Renditions of one photo. Each later one covers the earlier once it has loaded. */
  uris: readonly string[];
  resizeMode: 'cover' | 'contain';
  label: string;
}

/** Fills its parent. */
export function ZoomableImage({
  uris,
  resizeMode,
  label,
  ...callbacks
}: ZoomableImageProps): ReactElement {
  const {gesture, transform, handleLayout} = useZoomGesture(callbacks);
  const zoomStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.frame}>
        <Animated.View testID="zoomed-photo" style={[styles.frame, zoomStyle]}>
          {uris.map((uri, index) => (
            <Image
              key={index}
              source={{uri}}
              resizeMode={resizeMode}
              resizeMethod="scale"
              style={styles.image}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  image: {position: 'absolute', width: '100%', height: '100%'},
});
