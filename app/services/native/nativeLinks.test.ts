import {Linking, Platform} from 'react-native';

import {nativeLinks} from './nativeLinks';

it('opens directions with a decimal position and an escaped label', async () => {
  await nativeLinks.openDirections({lat: 51.5, lon: -1e-7}, 'V&A (East)');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?daddr=51.500000,-0.000000&dirflg=w&q=V%26A%20%28East%29'
      : 'geo:51.500000,-0.000000?q=51.500000,-0.000000(V%26A%20%28East%29)',
  );
});
