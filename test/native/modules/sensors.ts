import {DeviceEventEmitter} from 'react-native';

import type {Coordinate} from '../../../app/domain/geo/types';
import {createModuleEvent, EVENT_EMITTER_METHODS} from './events';

/** The library overwrites `start` and `stop` on its native module. */
export const compassMethods = {
  start: jest.fn(async () => true),
  stop: jest.fn(),
};

export const locationModule = {
  start: jest.fn(),
  stop: jest.fn(),
  setMinDisplacement: jest.fn(),
  onUpdate: createModuleEvent(),
};

export const sensorModules = {
  CompassHeading: {...EVENT_EMITTER_METHODS, ...compassMethods},
  MLRNLocationModule: locationModule,
};

export function emitPosition({lat, lon}: Coordinate): void {
  locationModule.onUpdate.emit({coords: {latitude: lat, longitude: lon}});
}

export function emitHeading(heading: number): void {
  DeviceEventEmitter.emit('HeadingUpdated', {heading, accuracy: 1});
}
