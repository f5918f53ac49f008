import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {radii} from '../styles/tokens';
import {useSurfaceStyle} from './useSurfaceStyle';

/** Has no padding, and clips its children to its corners. */
export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const surfaceStyle = useSurfaceStyle('card');
  return <View {...viewProps} style={[styles.card, surfaceStyle, style]} />;
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, overflow: 'hidden'},
});
