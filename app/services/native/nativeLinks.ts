import {Linking, Platform} from 'react-native';

import type {Links} from '../platform/integrations';
import {assertHttpUrl} from './assertHttpUrl';

export const nativeLinks: Links = {
  async openUrl(url) {
    assertHttpUrl(url);
    await Linking.openURL(url);
  },
  async openDirections({lat, lon}, label) {
    // `toFixed` avoids exponent notation near 0°.
    const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    // Parentheses delimit the label of a geo URI, and `encodeURIComponent` keeps them.
    const encodedLabel = encodeURIComponent(label)
      .replace(/\(/g, '%28')
      .replace(/\)/g, '%29');
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${position}&dirflg=w&q=${encodedLabel}`
        : `geo:${position}?q=${position}(${encodedLabel})`,
    );
  },
};
