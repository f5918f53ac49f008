import {render, screen} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';

import {createNativeMap} from '../../app/services/native/map/createNativeMap';
import {findNativeViews, finishStyleLoad, layOutViews} from './mapEvents';

const LIGHT_STYLE = {name: 'light', layers: [{id: 'land'}]};

export const PANTHEON = {lat: 41.8986, lon: 12.4769};
export const nativeMap = createNativeMap('Wayside');
export const onMapPress = jest.fn();

export function createMap(
  children: ReactNode,
  mapStyle: object = LIGHT_STYLE,
): ReactElement {
  return (
    <nativeMap.View
      mapStyle={mapStyle}
      initialCamera={{center: PANTHEON, zoom: 14}}
      accessibilityLabel="Map"
      onViewportChange={jest.fn()}
      onPress={onMapPress}>
      {children}
    </nativeMap.View>
  );
}

export function renderLoadedMap(children: ReactNode): void {
  render(createMap(children));
  layOutViews(screen.root);
  finishStyleLoad(screen.root);
}

export function findNativeView(name: string): typeof screen.root {
  return findNativeViews(screen.root, name)[0];
}
